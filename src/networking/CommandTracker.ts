import { ApiError, type ApiErrorCode } from '../domain/ApiError';
import { COMMAND_TIMEOUT_MS, isCommandApplied } from '../domain/commands';
import type { AppLifecycle } from '../native/NativeServices';
import type { LiveStore, PendingCommand } from '../store/liveStore';
import type { CommandResultMessage, Telemetry } from './generated/server';
import { setDeadline } from './setDeadline';

/** Keeps a sent command pending until telemetry shows its effect, its result arrives or it times out. */
export class CommandTracker {
  private readonly settlersById = new Map<
    string,
    (errorCode?: ApiErrorCode) => void
  >();

  constructor(
    private readonly liveStore: LiveStore,
    private readonly appLifecycle: AppLifecycle,
  ) {}

  /** Resolves when the command is applied. Rejects with an `ApiError` otherwise. */
  trackCommand(pending: PendingCommand): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelDeadline = setDeadline(
        this.appLifecycle,
        COMMAND_TIMEOUT_MS,
        () => settleCommand('command_timeout'),
      );
      const settleCommand = (errorCode?: ApiErrorCode): void => {
        cancelDeadline();
        this.settlersById.delete(pending.commandId);
        this.liveStore.setState(({ pendingCommands }) => ({
          pendingCommands: pendingCommands.filter(other => other !== pending),
        }));
        if (errorCode) {
          reject(new ApiError(errorCode));
        } else {
          resolve();
        }
      };

      this.settlersById.set(pending.commandId, settleCommand);
      this.liveStore.setState(({ pendingCommands }) => ({
        pendingCommands: [...pendingCommands, pending],
      }));
    });
  }

  handleTelemetry(serial: string, telemetry: Telemetry): void {
    for (const pending of this.liveStore.getState().pendingCommands) {
      if (
        pending.serial === serial &&
        isCommandApplied(pending.command, telemetry)
      ) {
        this.settlersById.get(pending.commandId)?.();
      }
    }
  }

  handleResult({
    commandId,
    status,
    code = 'command_failed',
  }: CommandResultMessage): void {
    this.settlersById.get(commandId)?.(status === 'applied' ? undefined : code);
  }
}

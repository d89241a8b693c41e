import type {
  FirmwareJob,
  InputSource,
  NetworkInfo,
  TelemetryReport,
} from '../../src/networking/generated/server';
import type { WifiJoinRequest } from '../../src/networking/generated/station';

export type ModelCode =
  'WK-200' | 'WK-500' | 'WK-1000' | 'WK-1500' | 'WK-3000' | 'WK-6000';

/** Values to impose on a station. An omitted value keeps its course. */
export interface Readings {
  socPct?: number;
  /** Takes precedence over `socPct`. */
  whRemaining?: number;
  wattsIn?: number;
  /** Total load, divided among the ports that are on. */
  wattsOut?: number;
  tempC?: number | null;
  inputSource?: InputSource;
}

export type FirmwareStage =
  'downloading' | 'transferring' | 'installing' | 'rebooting';

export type FirmwareFault =
  /** A stalled stage continues when the fault is cleared. */
  | { type: 'fail' | 'stall'; stage: FirmwareStage }
  /** The update reaches 100 % and the station returns with its old version. */
  | { type: 'rollback' };

export type LocalRoute =
  '/identity' | '/wifi/networks' | '/wifi/join' | '/wifi/status';

export interface StationBehavior {
  /** `fixed` holds every reading until it is set again; `simulated` integrates the charge. */
  batteryMode: 'fixed' | 'simulated';
  /** No connection to the server. The access point keeps working. */
  isOffline: boolean;
  /** Keeps its sockets open and sends no telemetry. */
  isSilent: boolean;
  ignoresCommands: boolean;
  commandDelayMs: number;
  isAccessPointDown: boolean;
  /** What the access point does while the station joins a network. */
  accessPointDropOnJoin: 'none' | 'brief' | 'permanent';
  /** The local route that answers 200 with truncated JSON. */
  garbledRoute: LocalRoute | null;
  findsNoNetworks: boolean;
  joinDurationMs: number;
  firmwareFault: FirmwareFault | null;
  firmwareStageDurationMs: number;
}

export interface StationState {
  serial: string;
  model: ModelCode;
  /** Shown in the control panel; the app never receives it. */
  label: string;
  firmwareVersion: string;
  isCloudConnected: boolean;
  network: NetworkInfo | null;
  telemetry: TelemetryReport;
  behavior: StationBehavior;
  firmwareJob: FirmwareJob | null;
  lastJoinRequest: WifiJoinRequest | null;
  receivedCommandCount: number;
}

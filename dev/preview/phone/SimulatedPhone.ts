import type { Unsubscribe } from '../../../src/native/NativeServices';
import type { PhoneSettings, PhoneState } from '../../control/api';
import { connectToControl, type ControlCalls } from '../../control/client';
import type { PageOptions } from '../pageOptions';

/** One phone's operating system, whose state lives in the control server. */
export interface SimulatedPhone {
  id: string;
  control: ControlCalls;
  getState(): PhoneState;
  update(settings: Partial<PhoneSettings>): Promise<void>;
  subscribeToField(
    field: keyof PhoneState,
    listener: (state: PhoneState) => void,
  ): Unsubscribe;
}

export async function connectPhone({
  controlUrl,
  phoneId,
  settings,
}: PageOptions): Promise<SimulatedPhone> {
  const { control, subscribeToPhone } = await connectToControl(
    new WebSocket(controlUrl),
  );
  await control.openPhone(phoneId);
  // A page load is a new process: it holds no binding and runs no service.
  let state = await control.updatePhone(phoneId, {
    ...settings,
    isBoundToWifi: false,
    hasForegroundService: false,
  });
  subscribeToPhone(phoneId, nextState => {
    state = nextState;
  });

  return {
    id: phoneId,
    control,
    getState: () => state,
    async update(nextSettings) {
      await control.updatePhone(phoneId, nextSettings);
    },
    subscribeToField(field, listener) {
      let previousValue = state[field];
      return subscribeToPhone(phoneId, nextState => {
        if (nextState[field] !== previousValue) {
          previousValue = nextState[field];
          listener(nextState);
        }
      });
    },
  };
}

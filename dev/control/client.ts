import { type BirpcReturn, createBirpc } from 'birpc';

import type { Unsubscribe } from '../../src/native/NativeServices';
import type { ControlApi, ControlEvents, PhoneState } from './api';
import { deserializeMessage, serializeMessage } from './serialization';

/** Long enough for `restartServer` to compile the server. */
const CALL_TIMEOUT_MS = 300_000;

export type ControlCalls = BirpcReturn<ControlApi, ControlEvents>;

export interface ControlConnection {
  control: ControlCalls;
  subscribeToPhone(
    id: string,
    listener: (phone: PhoneState) => void,
  ): Unsubscribe;
  close(): void;
}

/** Takes a connecting socket: the browser's `WebSocket`, or undici's in Node. */
export async function connectToControl(
  socket: WebSocket,
): Promise<ControlConnection> {
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () =>
      reject(new Error(`No control server answers at ${socket.url}`)),
    );
  });

  const listeners = new Set<(phone: PhoneState) => void>();
  const control = createBirpc<ControlApi, ControlEvents>(
    { onPhoneChanged: phone => listeners.forEach(listener => listener(phone)) },
    {
      post: (message: string) => socket.send(message),
      on: handleMessage =>
        socket.addEventListener('message', event => handleMessage(event.data)),
      serialize: serializeMessage,
      deserialize: deserializeMessage,
      timeout: CALL_TIMEOUT_MS,
    },
  );
  socket.addEventListener('close', () => control.$close());

  return {
    control,
    subscribeToPhone(id, listener) {
      const filterById = (phone: PhoneState): void => {
        if (phone.id === id) {
          listener(phone);
        }
      };
      listeners.add(filterById);
      return () => listeners.delete(filterById);
    },
    close: () => socket.close(),
  };
}

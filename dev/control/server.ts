import { createServer } from 'node:http';

import { createBirpc } from 'birpc';
import { type VerifyClientCallbackSync, WebSocketServer } from 'ws';

import { isAllowedOrigin, type Listener, listenOnLoopback } from '../loopback';
import type { PhoneRegistry } from '../phone/PhoneRegistry';
import type { ControlApi, ControlEvents } from './api';
import { deserializeMessage, serializeMessage } from './serialization';

const verifyClient: VerifyClientCallbackSync = ({ origin }) =>
  isAllowedOrigin(origin);

export function startControlServer(
  api: ControlApi,
  phones: PhoneRegistry,
  port: number,
): Promise<Listener> {
  const server = createServer((_request, response) =>
    response.writeHead(426).end(),
  );
  new WebSocketServer({ server, verifyClient }).on('connection', socket => {
    const client = createBirpc<ControlEvents, ControlApi>(api, {
      eventNames: ['onPhoneChanged'],
      post: (message: string) => socket.send(message),
      on: handleMessage =>
        socket.on('message', data => handleMessage(data.toString())),
      serialize: serializeMessage,
      deserialize: deserializeMessage,
    });
    const sendPhone: ControlEvents['onPhoneChanged'] = phone =>
      client.onPhoneChanged(phone);
    phones.on('change', sendPhone);
    socket.on('error', () => socket.terminate());
    socket.on('close', () => phones.off('change', sendPhone));
  });
  return listenOnLoopback(server, port);
}

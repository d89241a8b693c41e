import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface Listener {
  url: string;
  /** Destroys every open connection, upgraded ones included. */
  cutConnections(): void;
  close(): Promise<void>;
}

export function formatLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** A `port` of 0 picks a free one. */
export async function listenOnLoopback(
  server: Server,
  port = 0,
): Promise<Listener> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  const cutConnections = (): void =>
    sockets.forEach(socket => socket.destroy());
  return {
    url: formatLoopbackUrl((server.address() as AddressInfo).port),
    cutConnections,
    async close() {
      const closed = once(server.close(), 'close');
      cutConnections();
      await closed;
    },
  };
}

/** Keeps other websites that are open in the developer's browser away from the dev tools. */
export function isAllowedOrigin(origin: string | undefined): boolean {
  return (
    origin === undefined ||
    /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/.test(origin)
  );
}

import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';

import cors from 'cors';
import { createProxyServer } from 'http-proxy-3';

import { isAllowedOrigin, type Listener, listenOnLoopback } from '../loopback';

/** Resolves to the URL to forward to, or to null to drop the connection. */
export type TargetResolver = () => Promise<string | null>;

/** The preview runs in a browser, which needs CORS headers that a phone does not. */
const addCorsHeaders = cors({
  origin: (origin, callback) => callback(null, isAllowedOrigin(origin)),
  exposedHeaders: '*',
  maxAge: 3600,
});

/** Forwards HTTP requests and WebSocket upgrades. A failure looks like a network failure, never like a 502. */
export function startProxy(
  resolveTarget: TargetResolver,
  port?: number,
): Promise<Listener> {
  const proxy = createProxyServer({ changeOrigin: true });
  proxy.on('error', (_error, request) => request.socket.destroy());
  proxy.on('proxyRes', (upstream, request) =>
    upstream.on('error', () => request.socket.destroy()),
  );

  async function forwardRequest(
    request: IncomingMessage,
    forward: (target: string) => void,
  ): Promise<void> {
    const target = await resolveTarget();
    if (
      target === null ||
      request.socket.destroyed ||
      !isAllowedOrigin(request.headers.origin)
    ) {
      request.socket.destroy();
      return;
    }
    delete request.headers.origin;
    forward(target);
  }

  const server = createServer(
    (request: IncomingMessage, response: ServerResponse) =>
      addCorsHeaders(request, response, () =>
        forwardRequest(request, target =>
          proxy.web(request, response, { target }),
        ),
      ),
  );
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    void forwardRequest(request, target =>
      proxy.ws(request, socket, head, { target }),
    );
  });
  return listenOnLoopback(server, port);
}

import type { CreateAxiosDefaults } from 'axios';

/** The part of the WebSocket API that the socket client uses. */
export type Socket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'
>;

/** How the app reaches the network. Screen tests pass an in-memory implementation. */
export interface Transport {
  httpAdapter: CreateAxiosDefaults['adapter'];
  openSocket(url: string): Socket;
}

export const systemTransport: Transport = {
  httpAdapter: 'xhr',
  openSocket: url => new WebSocket(url),
};

export function getSocketUrl(baseUrl: string): string {
  return `${baseUrl.replace(/^http/, 'ws')}/ws`;
}

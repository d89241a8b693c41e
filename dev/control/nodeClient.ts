import { WebSocket as NodeWebSocket } from 'undici';

import { connectToControl, type ControlConnection } from './client';

/** Node 20 has no global WebSocket. */
export function connectFromNode(
  controlUrl: string,
): Promise<ControlConnection> {
  return connectToControl(new NodeWebSocket(controlUrl) as WebSocket);
}

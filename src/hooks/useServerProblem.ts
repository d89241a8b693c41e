import { useRuntime } from '../runtime/RuntimeContext';
import {
  selectServerProblem,
  type ServerProblem,
} from '../store/liveSelectors';
import { useLiveState } from './useLiveState';

export function useServerProblem(): ServerProblem | null {
  return useLiveState(selectServerProblem);
}

/** Returns a function that retries the server connection without waiting for its backoff. */
export function useReconnect(): () => void {
  const { connections } = useRuntime();
  return () => connections.remote.reconnect();
}

/** Returns a function that leaves Direct Connect, which resumes the server connection. */
export function useLeaveDirectMode(): () => void {
  const { connections } = useRuntime();
  return () => connections.direct.stop();
}

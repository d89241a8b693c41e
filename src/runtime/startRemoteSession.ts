import type { Unsubscribe } from '../native/NativeServices';
import { refreshSession } from '../networking/generated/server';
import { STATIONS_KEY } from '../networking/stationsQuery';
import type { CoreRuntime } from './Runtime';

/** Keeps the server connection of the signed-in user open. The returned function also erases their server data. */
export function startRemoteSession(core: CoreRuntime): Unsubscribe {
  const { connections, liveStore, queryClient } = core;

  function updateConnection(isServerPaused: boolean): void {
    if (isServerPaused) {
      connections.remote.stop();
    } else {
      connections.remote.start();
    }
  }

  const unsubscribeFromPause = liveStore.subscribe((state, previous) => {
    if (state.isServerPaused !== previous.isServerPaused) {
      updateConnection(state.isServerPaused);
    }
  });
  const unsubscribeFromMessages = connections.remote.subscribeToMessages(
    ({ type }) => {
      if (type === 'ready') {
        // Anything may have changed while the socket was closed.
        void queryClient.invalidateQueries();
        // A failed refresh is repeated at the next connection, long before the token expires.
        refreshTokenIfDue(core).catch(() => undefined);
      } else if (type === 'stationsChanged') {
        void queryClient.invalidateQueries({ queryKey: STATIONS_KEY });
      }
    },
  );
  updateConnection(liveStore.getState().isServerPaused);

  return () => {
    unsubscribeFromPause();
    unsubscribeFromMessages();
    connections.remote.stop();
    connections.direct.stop();
    queryClient.clear();
  };
}

async function refreshTokenIfDue({
  session,
  serverClient,
}: CoreRuntime): Promise<void> {
  if (!session.isRefreshDue()) {
    return;
  }
  const currentToken = await session.getToken();
  const { token } = await refreshSession(serverClient);
  if (currentToken === (await session.getToken())) {
    await session.saveToken(token);
  }
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteCurrentUser, signOut } from '../networking/generated/server';
import { useRuntime } from '../runtime/RuntimeContext';

/** Signs this phone out even when the server is unreachable. The erased token is then left to expire. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { serverClient, session, connections } = useRuntime();
  return useMutation({
    mutationFn: () => {
      connections.direct.stop();
      return session.expectEnd(signOut(serverClient));
    },
    onSettled: () => session.end(),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { serverClient, session } = useRuntime();
  return useMutation({
    mutationFn: () => session.expectEnd(deleteCurrentUser(serverClient)),
    onSuccess: () => session.end(),
  });
}

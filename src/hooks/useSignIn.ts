import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  requestCode,
  verifyCode,
  type CodeRequest,
  type CodeVerification,
} from '../networking/generated/server';
import { useRuntime } from '../runtime/RuntimeContext';

export function useRequestCode(): UseMutationResult<void, Error, CodeRequest> {
  const { serverClient, connections } = useRuntime();
  return useMutation({
    mutationFn: request => {
      connections.direct.stop();
      return requestCode(request, serverClient);
    },
  });
}

/** Success starts the session, which replaces the signed-out screens. */
export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  CodeVerification
> {
  const { serverClient, session } = useRuntime();
  return useMutation({
    mutationFn: async verification =>
      session.start(await verifyCode(verification, serverClient)),
  });
}

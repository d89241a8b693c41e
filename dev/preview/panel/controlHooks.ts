import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { Email, PhoneState } from '../../control/api';
import type { ControlCalls } from '../../control/client';
import type { StationState } from '../../simulator/types';

const POLL_INTERVAL_MS = 1000;

type ControlAction = (control: ControlCalls) => Promise<unknown>;

interface Snapshot {
  phones: PhoneState[];
  stations: StationState[];
  emails: Email[];
}

// The client is a proxy that answers every property, so React must not inspect it directly.
export const ControlContext = createContext<{ control: ControlCalls } | null>(
  null,
);

function useControl(): ControlCalls {
  const context = useContext(ControlContext);
  if (!context) {
    throw new Error('useControl requires a ControlContext provider');
  }
  return context.control;
}

export function useSnapshot(): Snapshot & { error: Error | null } {
  const control = useControl();
  const { data, error } = useQuery({
    queryKey: ['snapshot'],
    queryFn: async () => ({
      phones: await control.listPhones(),
      stations: await control.listStations(),
      emails: await control.listEmails(),
    }),
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
  return { phones: [], stations: [], emails: [], ...data, error };
}

/** Returns a function that runs a control call, then refreshes the snapshot. */
export function useRunAction(): (action: ControlAction) => void {
  const control = useControl();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: ControlAction) => action(control),
    onSettled: () => queryClient.invalidateQueries(),
  }).mutate;
}

export function useLastActionError(): Error | null {
  return (
    useMutationState({ select: ({ state }) => state.error }).at(-1) ?? null
  );
}

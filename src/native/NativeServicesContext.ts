import { createContext, useContext } from 'react';

import type { NativeServices } from './NativeServices';

export const NativeServicesContext = createContext<NativeServices | null>(null);

export function useNativeServices(): NativeServices {
  const services = useContext(NativeServicesContext);
  if (!services) {
    throw new Error(
      'useNativeServices requires a NativeServicesContext provider',
    );
  }
  return services;
}

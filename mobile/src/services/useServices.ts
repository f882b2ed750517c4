import { createContext, useContext } from 'react';
import type { AppServices } from './createServices';

export type ServicesInitializer = (services: AppServices) => Promise<void>;

export interface AppContext extends AppServices {
  /**
   * Unmounts every screen, erases the device's data and starts again on the empty Trip List.
   * `initializeServices` runs before that screen, and only if everything was erased.
   */
  eraseDevice(initializeServices?: ServicesInitializer): void;
}

export const ServicesContext = createContext<AppContext | null>(null);

export function useServices(): AppContext {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called below ServicesContext');
  }
  return services;
}

import { createContext, useContext } from 'react';

import type { Services } from '../../services/services';
import type { Runtime } from './runtime';

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext ancestor');
  }
  return services;
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires a RuntimeProvider ancestor');
  }
  return runtime;
}

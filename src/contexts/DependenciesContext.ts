import { createContext, useContext } from 'react';
import type { PlatformAdapters } from '../platform/adapters';
import type { Backend } from '../services/backend';

export interface AppDependencies {
  backend: Backend;
  adapters: PlatformAdapters;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('DependenciesContext has no provider');
  }
  return dependencies;
}

export function useAdapters(): PlatformAdapters {
  return useDependencies().adapters;
}

export function useBackend(): Backend {
  return useDependencies().backend;
}

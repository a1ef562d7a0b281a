import { createContext, use, type Context } from 'react';

import type { AppDependencies } from '@/lib/ports/dependencies';
import type { ViewPorts } from '@/lib/ports/views';
import type { ServiceContext } from '@/lib/services/context';

export const DependenciesContext = createContext<AppDependencies | null>(null);
export const ServicesContext = createContext<ServiceContext | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) {
    throw new Error('context value is null: the component is outside its provider');
  }
  return value;
}

export function useViews(): ViewPorts {
  return useRequiredContext(DependenciesContext).views;
}

export function useServices(): ServiceContext {
  return useRequiredContext(ServicesContext);
}

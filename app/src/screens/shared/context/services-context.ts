import { type Context, createContext, use } from 'react';
import type { ActiveServer } from '../../../create-server-services';
import type { Services } from '../../../create-services';

export const ServicesContext = createContext<Services | null>(null);
export const ActiveServerContext = createContext<ActiveServer | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${name} has no value above this component`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useActiveServer(): ActiveServer {
  return useRequiredContext(ActiveServerContext, 'ActiveServerContext');
}

import type { SettingsFields } from '@guidetally/domain/records/types';
import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { Backend } from '../api/backend';
import type { Formatter } from '../format/formatter';
import type { Ports } from '../ports';
import type { Account } from '../session/account';
import type { SessionStore } from '../session/sessionStore';
import type { SyncStatus } from '../sync/syncScheduler';

export interface Services {
  ports: Ports;
  session: SessionStore;
  /** The API client for calls that need no session. */
  publicBackend: Backend;
}

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const FormatterContext = createContext<Formatter | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component.`);
  return value;
}

export const useServices = () => useRequiredContext(ServicesContext, 'ServicesContext');
export const usePorts = () => useServices().ports;
export const useAccount = () => useRequiredContext(AccountContext, 'AccountContext');
export const useFormatter = () => useRequiredContext(FormatterContext, 'FormatterContext');

export function useSettings(): SettingsFields {
  return useStore(useAccount().settings);
}

export function useSyncStatus<Selected>(selector: (status: SyncStatus) => Selected): Selected {
  return useStore(useAccount().sync.status, selector);
}

import type { Day } from '@guidetally/domain/calendar';
import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useToday } from '../hooks/useNow';
import { useRequiredContext } from '../hooks/useServices';

interface AgendaState {
  /** Null while the agenda is on today, so that it moves on at midnight. */
  pickedDay: Day | null;
}

export const createAgendaStore = () => createStore<AgendaState>(() => ({ pickedDay: null }));

export const AgendaStoreContext = createContext<StoreApi<AgendaState> | null>(null);

const useAgendaStore = () => useRequiredContext(AgendaStoreContext, 'AgendaStoreContext');

export function useSelectedDay(): Day {
  const today = useToday();
  return useStore(useAgendaStore(), (state) => state.pickedDay) ?? today;
}

/** Returns the function that moves the agenda to a day. */
export function useSelectDay(): (day: Day) => void {
  const store = useAgendaStore();
  const today = useToday();
  return (day) => store.setState({ pickedDay: day === today ? null : day });
}

import { isSupportedDay, type Day } from '@guidetally/domain/calendar';
import { useState } from 'react';
import { useToday } from './useNow';

/** Returns the day that a new entry starts with: the route's if valid, else the day it opened. */
export function useInitialDay(routeDay: string | undefined): Day {
  const [openedOn] = useState(useToday());
  return routeDay !== undefined && isSupportedDay(routeDay) ? routeDay : openedOn;
}

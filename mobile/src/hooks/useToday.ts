import { type CalendarDate, getLocalDate } from '@doorsill/domain';
import { useEffect, useState } from 'react';

import { useRuntime } from '../contexts/runtimeContexts';

const POLL_INTERVAL_MS = 60_000;

/** Returns the local date, and updates it after midnight. */
export function useToday(): CalendarDate {
  const { deviceEvents } = useRuntime().services;
  const [today, setToday] = useState(() => getLocalDate(new Date()));

  useEffect(() => {
    const updateToday = () => setToday(getLocalDate(new Date()));
    const interval = setInterval(updateToday, POLL_INTERVAL_MS);
    const removeForegroundListener = deviceEvents.addForegroundListener(updateToday);
    return () => {
      clearInterval(interval);
      removeForegroundListener();
    };
  }, [deviceEvents]);

  return today;
}

import {getIndiaDate, MINUTE_MS} from '@kaambahi/domain/calendar';
import {useSyncExternalStore} from 'react';

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

const getToday = () => getIndiaDate(new Date());

/** Returns today's date in India. */
export const useToday = () => useSyncExternalStore(subscribeToClock, getToday);

import {getIndiaDate, MINUTE_MS} from '@kaambahi/domain/calendar';
import {lruMemoize} from '@reduxjs/toolkit';
import {useSyncExternalStore} from 'react';

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

// Every row of a list reads the date several times for each render.
const getDateOfMinute = lruMemoize(minute => getIndiaDate(minute * MINUTE_MS));
const getToday = () => getDateOfMinute(Math.floor(Date.now() / MINUTE_MS));

/** Returns today's date in India. */
export const useToday = () => useSyncExternalStore(subscribeToClock, getToday);

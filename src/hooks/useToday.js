import {getIndiaDate, MINUTE_MS} from '@kaambahi/domain/calendar';
import {lruMemoize} from '@reduxjs/toolkit';
import {useSyncExternalStore} from 'react';

const listeners = new Set();
let timer;

// One timer serves every row of every list.
function subscribeToClock(listener) {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach(notify => notify()), MINUTE_MS);
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

// Every row of a list reads the date several times for each render.
const getDateOfMinute = lruMemoize(minute => getIndiaDate(minute * MINUTE_MS));
const getToday = () => getDateOfMinute(Math.floor(Date.now() / MINUTE_MS));

/** Returns today's date in India. */
export const useToday = () => useSyncExternalStore(subscribeToClock, getToday);

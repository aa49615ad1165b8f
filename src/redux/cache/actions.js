import {createAction} from '@reduxjs/toolkit';

/** Resets every slice that holds server data. */
export const cacheCleared = createAction('cache/cleared');

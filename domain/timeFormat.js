import dayjs from 'dayjs';
import {getIndiaDateTime} from './calendar.js';

/** Formats an instant's time of day in India, as `4:05 pm`. */
export const formatTime = instant =>
  dayjs(getIndiaDateTime(instant)).format('h:mm a');

import dayjs from 'dayjs';
import {getIndiaDateTime} from './calendar.js';

/** Formats `2027-01-07` as `7 Jan 2027`. */
export const formatDate = date => dayjs(date).format('D MMM YYYY');

/** Formats `2027-01-07` as `January 2027`. */
export const formatMonth = date => dayjs(date).format('MMMM YYYY');

/** Formats an instant in India's time, as `7 Jan 2027, 4:05 pm`. */
export const formatInstant = instant =>
  dayjs(getIndiaDateTime(instant)).format('D MMM YYYY, h:mm a');

/** Formats an instant's time of day in India, as `4:05 pm`. */
export const formatTime = instant =>
  dayjs(getIndiaDateTime(instant)).format('h:mm a');

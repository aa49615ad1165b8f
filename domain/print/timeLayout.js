import _ from 'lodash';
import {hasLegacyLayout} from '../documents/parties.js';
import {formatHours, formatQuantity} from './formats.js';

const formatClockHours = minutes =>
  `${Math.floor(minutes / 60)}:${_.padStart(minutes % 60, 2, '0')}`;

const CURRENT_LAYOUT = {
  columnTitle: 'Time',
  hasPersonTotals: true,
  formatHours,
  formatQuantity,
};

const LEGACY_LAYOUT = {
  columnTitle: 'Hours',
  hasPersonTotals: false,
  formatHours: formatClockHours,
  formatQuantity: line =>
    line.minutes
      ? `${formatClockHours(line.minutes)} hours`
      : formatQuantity(line),
};

/** Returns how the PDF of `document` prints time, which must not change after Issue. */
export const getTimeLayout = document =>
  hasLegacyLayout(document) ? LEGACY_LAYOUT : CURRENT_LAYOUT;

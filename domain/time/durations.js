export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const CLOCK_PATTERN = /^(\d*):([0-5]\d)$/;
const HOURS_PATTERN = /^(\d+(?:\.\d*)?|\.\d+) ?(?:h|hrs?|hours?)?$/;
const MINUTES_PATTERN = /^(\d+) ?(?:m|mins?|minutes?)$/;
const HOURS_AND_MINUTES_PATTERN =
  /^(\d+) ?(?:h|hrs?|hours?) ?(\d+) ?(?:m|mins?|minutes?)?$/;

const padTwoDigits = number => String(number).padStart(2, '0');

const splitMinutes = minutes => [
  Math.floor(minutes / MINUTES_PER_HOUR),
  minutes % MINUTES_PER_HOUR,
];

/** Parses `1:30`, `1.5`, `90m` or `1h 30m` into minutes. Returns null for other text. */
export function parseDuration(text) {
  const input = text.trim().toLowerCase().replace(/\s+/g, ' ');

  const pair =
    input.match(CLOCK_PATTERN) ?? input.match(HOURS_AND_MINUTES_PATTERN);
  if (pair) {
    return Number(pair[1]) * MINUTES_PER_HOUR + Number(pair[2]);
  }
  const hours = input.match(HOURS_PATTERN);
  if (hours) {
    return Math.round(Number(hours[1]) * MINUTES_PER_HOUR);
  }
  const minutes = input.match(MINUTES_PATTERN);
  return minutes ? Number(minutes[1]) : null;
}

/** Formats 90 as `1h 30m`, 120 as `2h`, 45 as `45m` and 0 as `0h`. */
export function formatDuration(totalMinutes) {
  const [hours, minutes] = splitMinutes(totalMinutes);
  if (minutes === 0) {
    return `${hours}h`;
  }
  return hours === 0 ? `${minutes}m` : `${hours}h ${minutes}m`;
}

/** Formats 90 as `1:30`, for narrow columns. */
export function formatCompactDuration(totalMinutes) {
  const [hours, minutes] = splitMinutes(totalMinutes);
  return `${hours}:${padTwoDigits(minutes)}`;
}

/** Formats 5,407 seconds as `1:30:07`. */
export const formatStopwatch = seconds =>
  `${formatCompactDuration(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;

import dayjs from 'dayjs';
import {useState} from 'react';
import './DatePicker.css';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** An inline calendar like the one on iOS. */
export const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
}) => {
  const [month, setMonth] = useState(dayjs(value).startOf('month'));
  const days = Array.from({length: month.daysInMonth()}, (_, index) =>
    month.add(index, 'day'),
  );
  const isOutOfRange = day =>
    Boolean(minimumDate && day.isBefore(minimumDate)) ||
    Boolean(maximumDate && day.isAfter(maximumDate));

  return (
    <div className={isDark ? 'calendar dark' : 'calendar'}>
      <div className="calendar-month">
        <input
          type="month"
          aria-label="Month"
          value={month.format('YYYY-MM')}
          onChange={({target}) => target.value && setMonth(dayjs(target.value))}
        />
        <button
          aria-label="Previous month"
          onClick={() => setMonth(month.subtract(1, 'month'))}>
          ‹
        </button>
        <button
          aria-label="Next month"
          onClick={() => setMonth(month.add(1, 'month'))}>
          ›
        </button>
      </div>
      <div className="calendar-days">
        {WEEKDAYS.map(weekday => (
          <span key={weekday}>{weekday}</span>
        ))}
        {days.map(day => (
          <button
            key={day.date()}
            aria-label={day.format('D MMMM YYYY')}
            aria-pressed={day.isSame(value, 'day')}
            disabled={isOutOfRange(day)}
            style={{gridColumn: day.day() + 1}}
            onClick={() => onChange(day.format('YYYY-MM-DD'))}>
            {day.date()}
          </button>
        ))}
      </div>
    </div>
  );
};

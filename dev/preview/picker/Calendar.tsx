import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { setDate } from 'date-fns/setDate';
import { setMonth } from 'date-fns/setMonth';
import { setYear } from 'date-fns/setYear';
import { startOfDay } from 'date-fns/startOfDay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  format(new Date(2000, monthIndex), 'MMMM'),
);

interface CalendarProps {
  value: Date;
  range: { start: Date; end: Date };
  onChange: (value: Date) => void;
}

function MonthSelector({
  value,
  range,
  onChange,
}: CalendarProps): ReactElement {
  const selectDate = (date: Date): void => onChange(clamp(date, range));
  const years = eachYearOfInterval(range).map(date => date.getFullYear());
  return (
    <div className="month-selector">
      <select
        aria-label="Month"
        value={value.getMonth()}
        onChange={({ target }) =>
          selectDate(setMonth(value, Number(target.value)))
        }
      >
        {MONTH_NAMES.map((name, monthIndex) => (
          <option key={name} value={monthIndex}>
            {name}
          </option>
        ))}
      </select>
      <select
        aria-label="Year"
        value={value.getFullYear()}
        onChange={({ target }) =>
          selectDate(setYear(value, Number(target.value)))
        }
      >
        {years.map(year => (
          <option key={year}>{year}</option>
        ))}
      </select>
      <button
        aria-label="Previous month"
        disabled={isSameMonth(value, range.start)}
        onClick={() => selectDate(addMonths(value, -1))}
      >
        <ChevronLeft size={22} />
      </button>
      <button
        aria-label="Next month"
        disabled={isSameMonth(value, range.end)}
        onClick={() => selectDate(addMonths(value, 1))}
      >
        <ChevronRight size={22} />
      </button>
    </div>
  );
}

export function Calendar({
  value,
  range,
  onChange,
}: CalendarProps): ReactElement {
  const days = Array.from({ length: getDaysInMonth(value) }, (_, index) =>
    setDate(value, index + 1),
  );
  return (
    <>
      <MonthSelector value={value} range={range} onChange={onChange} />
      <div className="calendar">
        {WEEKDAY_NAMES.map(name => (
          <small key={name}>{name}</small>
        ))}
        {days.map(day => (
          <button
            key={day.getDate()}
            style={{ gridColumn: day.getDay() + 1 }}
            aria-label={format(day, 'MMMM d, yyyy')}
            aria-pressed={isSameDay(day, value)}
            aria-current={isToday(day) && 'date'}
            disabled={
              endOfDay(day) < range.start || startOfDay(day) > range.end
            }
            onClick={() => onChange(day)}
          >
            {day.getDate()}
          </button>
        ))}
      </div>
    </>
  );
}

import { clamp } from 'date-fns/clamp';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../../src/platform/adapters';
import { Calendar } from './Calendar';
import { TimeWheels } from './TimeWheels';

const EARLIEST_DATE = new Date(2000, 0, 1);
const LATEST_DATE = new Date(2099, 11, 31);

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate = EARLIEST_DATE,
  maximumDate = LATEST_DATE,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  const range = { start: minimumDate, end: maximumDate };

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="picker-scrim" onClick={onCancel} />
      <div className="picker preview-ui" data-testid="date-time-picker">
        <header>
          <button onClick={onCancel}>Cancel</button>
          <h2>{title}</h2>
          <button onClick={() => onConfirm(clamp(selectedDate, range))}>
            Done
          </button>
        </header>
        {mode === 'date' ? (
          <Calendar
            value={selectedDate}
            range={range}
            onChange={setSelectedDate}
          />
        ) : (
          <TimeWheels value={selectedDate} onChange={setSelectedDate} />
        )}
      </div>
    </Modal>
  );
}

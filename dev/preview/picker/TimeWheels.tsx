import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { useEffect, useRef, type ReactElement } from 'react';

/** Equals the height of `.wheel > div`. */
const OPTION_HEIGHT_PX = 44;
const HOUR_LABELS = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) =>
  String(minute).padStart(2, '0'),
);

interface WheelProps {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Wheel({
  name,
  labels,
  selectedIndex,
  onSelect,
}: WheelProps): ReactElement {
  const wheelRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    wheelRef.current!.scrollTop = selectedIndex * OPTION_HEIGHT_PX;
  }, [selectedIndex]);

  return (
    <div
      ref={wheelRef}
      className="wheel"
      role="listbox"
      aria-label={name}
      onScrollEnd={({ currentTarget }) =>
        onSelect(Math.round(currentTarget.scrollTop / OPTION_HEIGHT_PX))
      }
    >
      {labels.map((label, index) => (
        <div
          key={label}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => onSelect(index)}
        >
          {label}
        </div>
      ))}
    </div>
  );
}

interface TimeWheelsProps {
  value: Date;
  onChange: (value: Date) => void;
}

export function TimeWheels({ value, onChange }: TimeWheelsProps): ReactElement {
  const hourIndex = value.getHours() % 12;
  const periodIndex = Math.floor(value.getHours() / 12);
  return (
    <div className="time-wheels">
      <Wheel
        name="Hour"
        labels={HOUR_LABELS}
        selectedIndex={hourIndex}
        onSelect={index => onChange(setHours(value, periodIndex * 12 + index))}
      />
      <Wheel
        name="Minute"
        labels={MINUTE_LABELS}
        selectedIndex={value.getMinutes()}
        onSelect={index => onChange(setMinutes(value, index))}
      />
      <Wheel
        name="Period"
        labels={['AM', 'PM']}
        selectedIndex={periodIndex}
        onSelect={index => onChange(setHours(value, index * 12 + hourIndex))}
      />
    </div>
  );
}

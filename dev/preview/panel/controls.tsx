import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface RowProps {
  Icon: LucideIcon;
  label: string;
  children: ReactNode;
}

export function ControlRow({ Icon, label, children }: RowProps): ReactElement {
  return (
    <div className="control-row">
      <Icon size={16} />
      <span>{label}</span>
      {children}
    </div>
  );
}

export function LogEntry({ Icon, label, children }: RowProps): ReactElement {
  return (
    <li className="log-entry">
      <Icon size={16} />
      <div>
        <small>{label}</small>
        {children}
      </div>
    </li>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  Icon,
  label,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <ControlRow Icon={Icon} label={label}>
      <button
        className="switch"
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        onClick={() => onChange(!isOn)}
      />
    </ControlRow>
  );
}

interface SegmentsProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  labelsByValue,
  selectedValue,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  return (
    <div className="segments" role="radiogroup" aria-label={label}>
      {(Object.keys(labelsByValue) as Value[]).map(value => (
        <button
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onClick={() => onSelect(value)}
        >
          {labelsByValue[value]}
        </button>
      ))}
    </div>
  );
}

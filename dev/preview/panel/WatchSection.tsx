import type { ReactElement } from 'react';
import type { WatchState } from '../../simulator/watchState';
import { Section, Segments } from './controls';
import { createControlSender } from './panelClient';
import { ScanButtons } from './ScanButtons';
import { WatchConditions } from './WatchConditions';
import { WatchKeys } from './WatchKeys';
import { WatchLog } from './WatchLog';
import { WatchScreen } from './WatchScreen';

interface WatchSectionProps {
  watches: Record<string, WatchState>;
  selectedName: string;
  onSelect: (name: string) => void;
}

export function WatchSection({
  watches,
  selectedName,
  onSelect,
}: WatchSectionProps): ReactElement {
  const watch = watches[selectedName];
  const sendControl = createControlSender(selectedName);
  return (
    <Section title="Simulated watch">
      <Segments
        label="Watch"
        labelsByValue={Object.fromEntries(
          Object.keys(watches).map(name => [name, name]),
        )}
        selectedValue={selectedName}
        onSelect={onSelect}
      />
      <div className="watch">
        <WatchScreen watch={watch} />
        <WatchKeys watch={watch} sendControl={sendControl} />
      </div>
      <ScanButtons watch={watch} />
      <WatchConditions
        key={selectedName}
        watch={watch}
        sendControl={sendControl}
      />
      <WatchLog watch={watch} />
    </Section>
  );
}

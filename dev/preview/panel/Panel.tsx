import { useState, type ReactElement } from 'react';
import { InboxSection } from './InboxSection';
import { LoginsSection } from './LoginsSection';
import { usePanelData } from './panelClient';
import { PhoneSection } from './PhoneSection';
import { WatchSection } from './WatchSection';

interface PanelProps {
  onSignIn: (customToken: string) => void;
}

export function Panel({ onSignIn }: PanelProps): ReactElement {
  const data = usePanelData();
  const [selectedName, setSelectedName] = useState<string>();
  if (!data) {
    return (
      <p className="panel-status preview-ui">
        Connecting to <b>npm run dev</b>…
      </p>
    );
  }
  const watchName = selectedName ?? Object.keys(data.watches).at(0);

  return (
    <aside className="panel preview-ui" aria-label="Preview panel">
      {watchName && (
        <WatchSection
          watches={data.watches}
          selectedName={watchName}
          onSelect={setSelectedName}
        />
      )}
      <div className="panel-column">
        <LoginsSection logins={data.logins} onSignIn={onSignIn} />
        <InboxSection messages={data.messages} />
        <PhoneSection />
      </div>
    </aside>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { usePhoneState } from '../phone/phoneStore';

/** Holds the panel in a phone-sized window, behind a tab on the right edge. */
export function PanelDrawer({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!usePhoneState().settings.showsPanelTab) {
    return null;
  }
  return (
    <div className="preview-ui">
      {isOpen && <div className="panel-drawer">{children}</div>}
      <button
        className="panel-tab"
        aria-label="Preview panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {isOpen ? <ChevronRight size={14} /> : <ChevronLeft size={14} />}
      </button>
    </div>
  );
}

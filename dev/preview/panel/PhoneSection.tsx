import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import Aperture from 'lucide-react-native/icons/aperture';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Plane from 'lucide-react-native/icons/plane';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { updatePhoneSettings, usePhoneState } from '../phone/phoneStore';
import { ControlRow, LogEntry, Section, Segments, SwitchRow } from './controls';

const SWITCHES = [
  { name: 'isAirplaneModeOn', label: 'Airplane mode', Icon: Plane },
  { name: 'canPlaceCalls', label: 'Can place calls', Icon: Phone },
  { name: 'hasCamera', label: 'Has a camera', Icon: Aperture },
] as const;
const PERMISSIONS = [
  { name: 'notifications', label: 'Notifications', Icon: Bell },
  { name: 'camera', label: 'Camera', Icon: Camera },
  { name: 'microphone', label: 'Microphone', Icon: Mic },
] as const;
const STATUS_LABELS = { undetermined: 'Ask', granted: 'Allow', denied: 'Deny' };

export function PhoneSection(): ReactElement {
  const { settings, dialedNumbers, sharedTexts } = usePhoneState();
  return (
    <Section title="This phone">
      <div>
        {SWITCHES.map(({ name, label, Icon }) => (
          <SwitchRow
            key={name}
            Icon={Icon}
            label={label}
            isOn={settings[name]}
            onChange={isOn => updatePhoneSettings({ [name]: isOn })}
          />
        ))}
        {PERMISSIONS.map(({ name, label, Icon }) => (
          <ControlRow key={name} Icon={Icon} label={label}>
            <Segments
              label={`${label} permission`}
              labelsByValue={STATUS_LABELS}
              selectedValue={settings[name]}
              onSelect={status => updatePhoneSettings({ [name]: status })}
            />
          </ControlRow>
        ))}
      </div>
      <ul
        className="log"
        data-empty-text="Calls placed and shared text appear here."
      >
        {dialedNumbers.toReversed().map((phoneE164, index) => (
          <LogEntry key={index} Icon={PhoneOutgoing} label="Dialed">
            {formatPhoneNumber(phoneE164)}
          </LogEntry>
        ))}
        {sharedTexts.toReversed().map((text, index) => (
          <LogEntry key={index} Icon={Share} label="Shared">
            {text}
          </LogEntry>
        ))}
      </ul>
    </Section>
  );
}

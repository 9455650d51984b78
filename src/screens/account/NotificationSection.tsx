import type { NotificationSettings } from '@pipit/domain/types/user';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Toggle } from '../../components/fields/Toggle';
import type { IconGlyph } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useNotificationSetting } from '../../hooks/account/useNotificationSetting';
import type { Tone } from '../../theme/themes';

export function NotificationSection(): ReactNode {
  return (
    <Section title="Notifications">
      <ListCard>
        <ListRow icon={Siren} tone="danger" title="SOS" value="Always on" />
        <SettingRow
          name="geofences"
          icon={CircleDotDashed}
          tone="success"
          title="Fences"
        />
        <SettingRow
          name="watchStatus"
          icon={BatteryLow}
          tone="warning"
          title="Battery and watch off"
        />
        <SettingRow
          name="messages"
          icon={MessageCircle}
          tone="primary"
          title="Messages"
        />
      </ListCard>
    </Section>
  );
}

interface SettingRowProps {
  name: keyof NotificationSettings;
  icon: IconGlyph;
  tone: Tone;
  title: string;
}

function SettingRow({ name, ...rowProps }: SettingRowProps): ReactNode {
  const [isEnabled, setIsEnabled] = useNotificationSetting(name);
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Toggle
          label={rowProps.title}
          value={isEnabled}
          onChange={setIsEnabled}
        />
      }
    />
  );
}

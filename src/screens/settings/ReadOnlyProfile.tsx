import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import Calendar from 'lucide-react-native/icons/calendar';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { WatchAvatar } from '../../components/Avatar';
import { Header } from '../../components/Header';
import { Introduction } from '../../components/Introduction';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { formatLongDate, parseIsoDate } from '../../format/time';
import { formatTimeZoneCity } from '../../format/timeZone';
import { useWatch } from '../../hooks/useWatch';

export function ReadOnlyProfile({ watchId }: { watchId: string }): ReactNode {
  const { nickname, birthdate, simE164, timeZone, imei } = useWatch(watchId);
  return (
    <Screen header={<Header title="Profile" />}>
      <Introduction
        image={<WatchAvatar watchId={watchId} size={96} />}
        title={nickname}
        message="Only the primary guardian can edit this."
      />
      <ListCard>
        <ListRow
          icon={Calendar}
          title="Birthdate"
          subtitle={
            birthdate ? formatLongDate(parseIsoDate(birthdate)) : 'Not set'
          }
        />
        <ListRow
          icon={Phone}
          tone="info"
          title="Watch SIM number"
          subtitle={formatPhoneNumber(simE164)}
        />
        <ListRow
          icon={Globe}
          tone="success"
          title="Time zone"
          subtitle={formatTimeZoneCity(timeZone)}
        />
        <ListRow icon={Watch} tone="neutral" title="IMEI" subtitle={imei} />
      </ListCard>
    </Screen>
  );
}

import type { SettingsCommandType } from '@pipit/domain/types/command';
import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatSchoolModeSummary } from '../../format/schoolMode';
import { useWatch } from '../../hooks/useWatch';
import { RingWatchRow } from './RingWatchRow';

export function WatchFeatureSection({
  watchId,
}: {
  watchId: string;
}): ReactNode {
  const navigation = useNavigation();
  const { schoolMode, allowedCallers, pendingSettings } = useWatch(watchId);
  const getSubtitle = (type: SettingsCommandType, summary: string): string =>
    pendingSettings.includes(type) ? 'Waiting for the watch' : summary;
  return (
    <Section title="Watch">
      <ListCard>
        <ListRow
          icon={GraduationCap}
          tone="info"
          title="School mode"
          subtitle={getSubtitle(
            'set_school_mode',
            formatSchoolModeSummary(schoolMode),
          )}
          onPress={() => navigation.navigate('SchoolMode', { watchId })}
        />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title="Allowed callers"
          subtitle={getSubtitle(
            'set_allowed_callers',
            allowedCallers.enabled
              ? 'Only people you allow'
              : 'Anyone can call',
          )}
          onPress={() => navigation.navigate('AllowedCallers', { watchId })}
        />
        <RingWatchRow watchId={watchId} />
        <ListRow
          icon={Siren}
          title="SOS test"
          subtitle="Check that it reaches everyone"
          onPress={() => navigation.navigate('SosTest', { watchId })}
        />
      </ListCard>
    </Section>
  );
}

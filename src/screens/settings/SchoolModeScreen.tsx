import { MAX_SCHOOL_MODE_RANGES } from '@pipit/domain/limits';
import { getRangeKey } from '@pipit/domain/settingsEdits';
import type { SchoolModeRange } from '@pipit/domain/types/watch';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Header } from '../../components/Header';
import { HeroIcon } from '../../components/HeroIcon';
import { Introduction } from '../../components/Introduction';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SchoolModeBanner } from '../../components/SchoolModeBanner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { formatRangeHours } from '../../format/schoolMode';
import { formatTimeZoneCity } from '../../format/timeZone';
import { formatWeekdays } from '../../format/weekdays';
import { useSchoolModeToggle } from '../../hooks/settings/useWatchSetting';
import { useWatch } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';
import { SchoolHoursSheet } from './SchoolHoursSheet';
import { SettingToggleCard } from './SettingToggleCard';

export function SchoolModeScreen({
  route,
}: ScreenProps<'SchoolMode'>): ReactNode {
  const { watchId } = route.params;
  const { nickname, timeZone, schoolMode } = useWatch(watchId);
  const { ranges } = schoolMode;
  const toggle = useSchoolModeToggle(watchId);
  const [sheet, setSheet] = useState<{ item?: SchoolModeRange } | null>(null);
  const addRange = (): void => setSheet({});
  return (
    <Screen header={<Header title="School mode" />}>
      <ConnectionBanner />
      <Introduction
        image={<HeroIcon icon={GraduationCap} tone="info" />}
        title="Quiet in class"
        message={`${nickname}’s watch shows only the time and holds messages for later. SOS and location always work.`}
      />
      <SettingToggleCard
        label="School mode"
        description={toggle.value ? 'On during the hours below' : 'Off'}
        setting={toggle}
        // Saving the first range enables school mode.
        onChange={ranges.length === 0 ? addRange : toggle.changeValue}
      />
      <Section
        title="School hours"
        footnote={`Hours are in the watch’s time zone, ${formatTimeZoneCity(timeZone)}.`}
      >
        <SchoolModeBanner watchId={watchId} />
        <ListCard>
          {ranges.map(range => (
            <ListRow
              key={getRangeKey(range)}
              icon={Clock}
              tone={toggle.value ? 'info' : 'neutral'}
              title={formatRangeHours(range)}
              subtitle={formatWeekdays(range.weekdays)}
              onPress={() => setSheet({ item: range })}
            />
          ))}
          {ranges.length < MAX_SCHOOL_MODE_RANGES && (
            <ListRow
              icon={Plus}
              title="Add hours"
              value={`${ranges.length} of ${MAX_SCHOOL_MODE_RANGES}`}
              onPress={addRange}
            />
          )}
        </ListCard>
      </Section>
      {sheet && (
        <SchoolHoursSheet
          watchId={watchId}
          item={sheet.item}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

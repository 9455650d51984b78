import { getOverallStatus } from '@pipit/domain/sosTestResults';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroIcon } from '../../components/HeroIcon';
import { Introduction } from '../../components/Introduction';
import type { SosTestState } from '../../hooks/settings/useSosTest';

const SUMMARIES = {
  pending: { icon: Clock, tone: 'info', title: 'Test on its way…' },
  failed: {
    icon: CircleAlert,
    tone: 'warning',
    title: 'Something needs a look',
  },
  untested: {
    icon: Siren,
    tone: 'primary',
    title: 'Not everyone is tested yet',
  },
  succeeded: { icon: Check, tone: 'success', title: 'Sent to everyone' },
} as const;

export function SosTestSummary({
  results,
  latestTestLabel,
}: Pick<SosTestState, 'results' | 'latestTestLabel'>): ReactNode {
  if (latestTestLabel === undefined) {
    return (
      <Introduction
        image={<HeroIcon icon={Siren} />}
        title="Try it on a calm day"
        message="Everyone below gets an alert that’s clearly marked as a test. Guardians’ phones play the SOS sound."
      />
    );
  }
  const { icon, tone, title } = SUMMARIES[getOverallStatus(results)];
  return (
    <View aria-live="polite">
      <Introduction
        image={<HeroIcon icon={icon} tone={tone} />}
        title={title}
        message={latestTestLabel}
      />
    </View>
  );
}

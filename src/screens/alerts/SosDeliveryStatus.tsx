import type { WatchAlert } from '@pipit/domain/alertFeed';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { summarizeSosDelivery } from '../../format/sosDelivery';
import { useUserId } from '../../hooks/useSession';
import { useGuardianships } from '../../hooks/useWatch';
import { spacing } from '../../theme/tokens';
import { SosDeliverySheet } from './SosDeliverySheet';

const OUTCOME_APPEARANCES = {
  reached: { glyph: Check, color: 'success' },
  pending: { glyph: Clock, color: 'textSecondary' },
  failed: { glyph: CircleAlert, color: 'danger' },
} as const;

/** One line about who was alerted, which opens the status of each recipient. */
export function SosDeliveryStatus({ alert }: { alert: WatchAlert }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { text, outcome } = summarizeSosDelivery(
    alert,
    useGuardianships(alert.watchId),
    useUserId(),
  );
  const { glyph, color } = OUTCOME_APPEARANCES[outcome];
  return (
    <>
      <Touchable
        aria-label={text}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <Icon glyph={glyph} size={18} color={color} />
        <Text variant="secondary" color={color} style={styles.text}>
          {text}
        </Text>
        <Icon glyph={ChevronRight} size={18} color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <SosDeliverySheet alert={alert} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    // The touch target extends into the panel's gaps.
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flex: 1 },
});

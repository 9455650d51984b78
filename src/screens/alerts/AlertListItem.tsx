import type { WatchAlert } from '@pipit/domain/alertFeed';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { RowDivider } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { formatTime } from '../../format/time';
import { spacing } from '../../theme/tokens';
import { AlertRow } from './AlertRow';

/** Exceeds the card's corner radius plus the blur radius of its shadow. */
const CARD_OVERFLOW = 60;

interface AlertListItemProps {
  alert: WatchAlert;
  /** Set on the first alert of a day. */
  dayTitle?: string;
  isLastOfDay: boolean;
  isUnread: boolean;
}

/**
 * One row of a day's card. Rows are virtualized one by one, so each clips its
 * own slice from a larger card, which keeps the shadow continuous.
 */
export const AlertListItem = memo(function AlertListItemContent({
  alert,
  dayTitle,
  isLastOfDay,
  isUnread,
}: AlertListItemProps): ReactNode {
  const isFirstOfDay = dayTitle !== undefined;
  return (
    <View style={[styles.item, isLastOfDay && styles.lastItem]}>
      {isFirstOfDay && <Section title={dayTitle} />}
      <View>
        <Card
          style={[
            StyleSheet.absoluteFill,
            !isFirstOfDay && styles.openTop,
            !isLastOfDay && styles.openBottom,
          ]}
        />
        {!isFirstOfDay && <RowDivider />}
        <AlertRow
          alert={alert}
          timeLabel={formatTime(alert.occurredAt)}
          isUnread={isUnread}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: spacing.screen,
    gap: spacing.sm,
    overflow: 'hidden',
  },
  lastItem: { paddingBottom: spacing.screen },
  openTop: { top: -CARD_OVERFLOW },
  openBottom: { bottom: -CARD_OVERFLOW },
});

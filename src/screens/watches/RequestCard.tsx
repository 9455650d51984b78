import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconGlyph } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { ResponseActions } from '../../hooks/watches/useRequestResponses';
import type { Tone } from '../../theme/themes';
import { spacing } from '../../theme/tokens';

interface RequestCardProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  subtitle: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** The layout of an invitation or an access request. */
export function RequestCard({
  message,
  children,
  ...heading
}: RequestCardProps): ReactNode {
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow {...heading} />
      <View style={styles.body}>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
        {children}
      </View>
    </Card>
  );
}

export function ResponseButtons({
  acceptLabel,
  acceptance,
  refusal,
}: ResponseActions & { acceptLabel: string }): ReactNode {
  return (
    <View style={styles.buttons}>
      <Button
        label="Decline"
        variant="tinted"
        isCompact
        isPending={refusal.isPending}
        isDisabled={acceptance.isPending}
        onPress={refusal.run}
        style={styles.button}
      />
      <Button
        label={acceptLabel}
        isCompact
        isPending={acceptance.isPending}
        isDisabled={refusal.isPending}
        onPress={acceptance.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  body: { padding: spacing.lg, paddingTop: 0, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 110 },
});

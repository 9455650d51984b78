import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant="overline"
        color="primary"
        style={styles.text}
      >
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs, gap: spacing.sm },
  text: { marginHorizontal: spacing.xs },
});

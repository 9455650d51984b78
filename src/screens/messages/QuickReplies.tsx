import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/fields/Chip';
import { spacing } from '../../theme/tokens';

const QUICK_REPLIES = [
  'Call me',
  'On my way',
  'Time to come home',
  'Are you OK?',
  'Love you',
];

export function QuickReplies({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {QUICK_REPLIES.map(text => (
        <Chip
          key={text}
          label={text}
          accessibilityLabel={`Quick reply: ${text}`}
          onPress={() => onSelect(text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});

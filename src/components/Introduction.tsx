import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface IntroductionProps {
  image: ReactNode;
  title: string;
  message: string;
}

/** A centered image, title and explanation. */
export function Introduction({
  image,
  title,
  message,
}: IntroductionProps): ReactNode {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.image}>
        {image}
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  image: { alignSelf: 'center', marginBottom: spacing.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import {
  ILLUSTRATION_SVGS,
  type IllustrationName,
} from '../assets/illustrations';
import { spacing } from '../theme/tokens';
import { Introduction } from './Introduction';

const MAX_ILLUSTRATION_HEIGHT = 184;

interface EmptyStateProps {
  /** An Illustration or a HeroIcon. */
  image: ReactNode;
  title: string;
  message: string;
  /** The buttons under the message. */
  children?: ReactNode;
}

/** Fills the free space of its parent and centers its content in it. */
export function EmptyState({
  children,
  ...introduction
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Introduction {...introduction} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const height = Math.min(
    MAX_ILLUSTRATION_HEIGHT,
    useWindowDimensions().height * 0.22,
  );
  return <SvgXml xml={ILLUSTRATION_SVGS[name]} width={220} height={height} />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
    gap: spacing.xl,
  },
  actions: {
    alignSelf: 'center',
    minWidth: 240,
    maxWidth: '100%',
    gap: spacing.xs,
  },
});

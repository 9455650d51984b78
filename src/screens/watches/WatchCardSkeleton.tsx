import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonRow } from '../../components/Skeleton';
import { radii } from '../../theme/tokens';
import { THUMBNAIL_HEIGHT } from './WatchThumbnail';

export function WatchCardSkeleton(): ReactNode {
  return (
    <Card isPadded={false} accessible role="progressbar" aria-label="Loading">
      <View style={styles.content}>
        <Skeleton height={THUMBNAIL_HEIGHT} borderRadius={0} />
        <SkeletonRow />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingBottom: 7,
    gap: 7,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});

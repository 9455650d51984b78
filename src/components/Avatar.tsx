import type { AvatarId } from '@pipit/domain/types/watch';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AVATAR_SVGS } from '../assets/avatars';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useWatchAvatar } from '../hooks/useWatch';
import { radii } from '../theme/tokens';

interface AvatarProps {
  avatarId: AvatarId;
  photoDataUri?: string;
  size?: number;
  /** Adds the status dot: filled when true, hollow when false. */
  isOnline?: boolean;
}

/** Decorative: the text beside it names the child and the status. */
export function Avatar({
  avatarId,
  photoDataUri,
  size = 48,
  isOnline,
}: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {photoDataUri ? (
        <Image
          source={{ uri: photoDataUri }}
          fadeDuration={0}
          style={styles.photo}
        />
      ) : (
        <SvgXml xml={AVATAR_SVGS[avatarId]} width={size} height={size} />
      )}
      {isOnline !== undefined && (
        <View style={styles.dotOutline}>
          <View
            style={[
              styles.dot,
              isOnline ? styles.onlineDot : styles.offlineDot,
            ]}
          />
        </View>
      )}
    </View>
  );
}

interface WatchAvatarProps extends Pick<AvatarProps, 'size' | 'isOnline'> {
  watchId: string;
}

export function WatchAvatar({
  watchId,
  ...props
}: WatchAvatarProps): ReactNode {
  return <Avatar {...useWatchAvatar(watchId)} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { width: '100%', height: '100%', borderRadius: radii.pill },
  dotOutline: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  dot: { width: 13, height: 13, borderRadius: radii.pill },
  onlineDot: { backgroundColor: colors.online },
  offlineDot: { borderWidth: 3.5, borderColor: colors.offline },
}));

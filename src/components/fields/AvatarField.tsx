import { AVATAR_IDS, type AvatarId } from '@pipit/domain/types/watch';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

const MAX_AVATAR_SIZE = 60;
const RING_WIDTH = 2;
const OPTION_COUNT = AVATAR_IDS.length + 1;
const AVATAR_LABELS: Record<AvatarId, string> = {
  fox: 'Fox',
  bear: 'Bear',
  rabbit: 'Rabbit',
  koala: 'Koala',
};

export interface AvatarFieldProps {
  avatarId: AvatarId;
  /** Takes precedence over avatarId. */
  photoDataUri?: string;
  onSelectAvatar: (avatarId: AvatarId) => void;
  onPickPhoto: () => void;
}

export function AvatarField({
  avatarId,
  photoDataUri,
  onSelectAvatar,
  onPickPhoto,
}: AvatarFieldProps): ReactNode {
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const size = Math.min(
    MAX_AVATAR_SIZE,
    rowWidth / OPTION_COUNT - 4 * RING_WIDTH,
  );
  return (
    <View role="radiogroup" aria-label="Picture" style={styles.row}>
      {AVATAR_IDS.map(id => {
        const isSelected = !photoDataUri && id === avatarId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={AVATAR_LABELS[id]}
            aria-checked={isSelected}
            onPress={() => onSelectAvatar(id)}
            style={[styles.ring, isSelected && styles.selectedRing]}
          >
            <Avatar avatarId={id} size={size} />
          </Touchable>
        );
      })}
      {photoDataUri ? (
        <Touchable
          aria-label="Change the photo"
          onPress={() => onPickPhoto()}
          style={[styles.ring, styles.selectedRing]}
        >
          <Avatar avatarId={avatarId} photoDataUri={photoDataUri} size={size} />
        </Touchable>
      ) : (
        <View style={styles.ring}>
          <IconButton
            icon={Camera}
            label="Choose a photo"
            size={size}
            onPress={onPickPhoto}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.pill,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
}));

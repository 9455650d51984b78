import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNickname } from '../../hooks/useWatch';
import { sizes, spacing } from '../../theme/tokens';

const LABEL = 'Filter by child';

interface ChildFilterProps {
  watchIds: string[];
  /** Undefined selects all watches. */
  value?: string;
  onChange: (watchId?: string) => void;
}

export function ChildFilter({
  watchIds,
  value,
  onChange,
}: ChildFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  const closeSheet = (): void => setIsOpen(false);

  function selectWatch(watchId?: string): void {
    closeSheet();
    onChange(watchId);
  }

  return (
    <>
      {value ? (
        <SelectedChildButton watchId={value} onPress={openSheet} />
      ) : (
        <IconButton icon={Users} label={LABEL} onPress={openSheet} />
      )}
      {isOpen && (
        <Sheet title="Show alerts for" onClose={closeSheet}>
          <ListCard isInset>
            <Option
              image={<IconTile icon={Users} />}
              label="All children"
              isSelected={!value}
              onPress={() => selectWatch()}
            />
            {watchIds.map(watchId => (
              <ChildOption
                key={watchId}
                watchId={watchId}
                isSelected={watchId === value}
                onPress={() => selectWatch(watchId)}
              />
            ))}
          </ListCard>
          <Button label="Cancel" variant="plain" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

interface ChildButtonProps {
  watchId: string;
  onPress: () => void;
}

function SelectedChildButton({
  watchId,
  onPress,
}: ChildButtonProps): ReactNode {
  const nickname = useNickname(watchId);
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable
      aria-label={`${LABEL}, ${nickname}`}
      onPress={onPress}
      style={styles.selectedChild}
    >
      {!isNarrow && (
        <Text
          variant="label"
          color="primary"
          numberOfLines={1}
          style={styles.selectedName}
        >
          Only {nickname}
        </Text>
      )}
      <WatchAvatar watchId={watchId} size={sizes.touchTarget} />
    </Touchable>
  );
}

function ChildOption({
  watchId,
  ...props
}: ChildButtonProps & { isSelected: boolean }): ReactNode {
  return (
    <Option
      image={<WatchAvatar watchId={watchId} size={sizes.iconTile} />}
      label={useNickname(watchId)}
      {...props}
    />
  );
}

interface OptionProps {
  image: ReactNode;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Option({ image, label, isSelected, onPress }: OptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      {image}
      <Text variant="bodyStrong" style={styles.optionLabel}>
        {label}
      </Text>
      {isSelected && <Icon glyph={Check} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selectedChild: {
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  selectedName: { flexShrink: 1 },
  option: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  optionLabel: { flex: 1 },
});

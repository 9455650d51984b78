import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

interface EditButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function EditButton({
  accessibilityLabel,
  onPress,
}: EditButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Badge icon={Pencil} label="Edit" tone="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});

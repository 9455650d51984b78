import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/themes';

export function Spinner({
  color = 'primary',
}: {
  color?: ColorName;
}): ReactNode {
  return (
    <ActivityIndicator
      aria-label="In progress"
      color={useTheme().colors[color]}
    />
  );
}

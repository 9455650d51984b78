import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { HeroIcon } from './HeroIcon';

interface ErrorStateProps {
  /** For example "Couldn’t load the track". */
  title: string;
  onRetry: () => void;
}

export function ErrorState({ title, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      image={<HeroIcon icon={CloudOff} tone="warning" size={120} />}
      title={title}
      message="Check your connection and try again."
    >
      <Button
        label="Retry"
        icon={RefreshCw}
        variant="surface"
        onPress={onRetry}
      />
    </EmptyState>
  );
}

import { useAdapters } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { formatSharedPosition, type SharedPosition } from '../format/position';
import { useNickname } from './useWatch';

/** Returns a function that opens the share sheet with a position's link, time and accuracy. */
export function useSharePosition(
  watchId: string,
): (position: SharedPosition) => Promise<void> {
  const { shareSheet } = useAdapters();
  const nickname = useNickname(watchId);
  const showToast = useToast();
  return position =>
    shareSheet
      .shareText(formatSharedPosition(nickname, position))
      .catch(() =>
        showToast(
          'We couldn’t share the position. Please try again.',
          'danger',
        ),
      );
}

import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive } from './useIsAppActive';

/** Returns false while another screen covers this one or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}

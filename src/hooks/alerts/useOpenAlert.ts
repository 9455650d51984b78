import type { WatchAlert } from '@pipit/domain/alertFeed';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens an alert's detail screen. */
export function useOpenAlert(): (alert: WatchAlert) => void {
  const navigation = useNavigation();
  return ({ type, watchId, id: alertId }) =>
    navigation.navigate(type === 'sos' ? 'SosDetail' : 'AlertDetail', {
      watchId,
      alertId,
    });
}

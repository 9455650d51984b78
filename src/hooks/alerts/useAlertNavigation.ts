import type { WatchAlert } from '@pipit/domain/alertFeed';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../contexts/DependenciesContext';
import type { PushTarget } from '../../platform/push';
import { useOpenAlert } from './useOpenAlert';
import { useStoredAlerts } from './useStoredAlerts';

function usePushNavigation(): void {
  const navigation = useNavigation();
  const { pushGateway } = useAdapters();
  const openAlert = useOpenAlert();
  const openSosAlerts = useStoredAlerts('openSosAlerts');

  const openTarget = useEffectEvent(
    ({ kind, watchId, alertId }: PushTarget) => {
      if (kind === 'message') {
        navigation.navigate('Messages', { watchId });
      } else if (kind === 'sos_test') {
        navigation.navigate('SosTest', { watchId });
      } else if (alertId !== null) {
        const screenName = kind === 'alert' ? 'AlertDetail' : 'SosDetail';
        navigation.navigate(screenName, { watchId, alertId });
      }
      const openSos =
        openSosAlerts.find(alert => alert.watchId === watchId) ??
        openSosAlerts.at(0);
      if (openSos) {
        openAlert(openSos);
      }
    },
  );

  useEffect(
    () => pushGateway.onOpen(target => openTarget(target)),
    [pushGateway],
  );
}

/** Presents each open SOS once per launch, with the newest on top. */
function useSosPresentation(): void {
  const openAlert = useOpenAlert();
  const openSosAlerts = useStoredAlerts('openSosAlerts');
  const [presentedIds] = useState(() => new Set<string>());

  const presentSos = useEffectEvent((alert: WatchAlert) => {
    presentedIds.add(alert.id);
    Keyboard.dismiss();
    openAlert(alert);
  });

  useEffect(() => {
    openSosAlerts
      .filter(({ id }) => !presentedIds.has(id))
      .reverse()
      .forEach(alert => presentSos(alert));
  }, [openSosAlerts, presentedIds]);
}

/** Opens the screen of a pressed notification, and presents an open SOS over it or any other screen. */
export function useAlertNavigation(): void {
  usePushNavigation();
  useSosPresentation();
}

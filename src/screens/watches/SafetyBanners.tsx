import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useIsSosNumberMissing } from '../../hooks/watches/useWatchList';

/** The app does not ask for the permission before there is a watch to be notified about. */
export function NotificationBanner({
  hasWatch,
}: {
  hasWatch: boolean;
}): ReactNode {
  const { isDenied, isUndetermined, enableNotifications } =
    useNotificationPermission();
  return (
    (isDenied || (isUndetermined && hasWatch)) && (
      <Banner
        icon={BellOff}
        title="Notifications are off"
        message="SOS alerts arrive only by SMS."
        action={{ label: 'Turn on', onPress: enableNotifications }}
      />
    )
  );
}

export function SosNumberBanner(): ReactNode {
  const navigation = useNavigation();
  return (
    useIsSosNumberMissing() && (
      <Banner
        icon={MessageSquareWarning}
        title="No number for SOS texts"
        message="Nobody would get an SMS."
        action={{
          label: 'Add yours',
          onPress: () => navigation.navigate('PhoneNumber'),
        }}
      />
    )
  );
}

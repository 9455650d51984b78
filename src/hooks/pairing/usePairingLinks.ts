import { parsePairingUri } from '@pipit/domain/pairingUri';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

/** getInitialURL keeps returning the launch URL, also after the next sign-in. */
let handledLaunchUrl: string | null = null;

/** Opens Pair watch for a pipit://pair link, such as the watch's QR code scanned with the system camera. */
export function usePairingLinks(): void {
  const navigation = useNavigation();
  useEffect(() => {
    function openLink(url: string | null): void {
      const credentials = url && parsePairingUri(url);
      if (credentials) {
        navigation.dispatch(StackActions.push('PairWatch', credentials));
      }
    }
    Linking.getInitialURL().then(url => {
      if (url !== handledLaunchUrl) {
        handledLaunchUrl = url;
        openLink(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openLink(url),
    );
    return () => subscription.remove();
  }, [navigation]);
}

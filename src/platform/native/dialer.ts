import { Linking } from 'react-native';
import type { Dialer } from '../adapters';

export const dialer: Dialer = {
  async dialNumber(phoneE164) {
    await Linking.openURL(`tel:${phoneE164}`);
  },
};

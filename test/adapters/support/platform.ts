import { Platform } from 'react-native';

/** Defines tests only in the Jest project of platform. */
export function describeOn(
  platform: 'android' | 'ios',
  defineTests: () => void,
) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}

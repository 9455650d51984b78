import { NitroModules } from 'react-native-nitro-modules';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn() },
}));

/** Returns the fake behind the next Sound that react-native-nitro-sound creates. */
export function createNativeSound() {
  const nativeSound = {
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    addRecordBackListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startPlayer: jest.fn(),
    startRecorder: jest.fn(),
    stopPlayer: jest.fn(),
    stopRecorder: jest.fn(),
  };
  (NitroModules.createHybridObject as jest.Mock).mockReturnValueOnce(
    nativeSound,
  );
  return nativeSound;
}

import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../adapters';

/** Android lists its cameras asynchronously, so the first list can be empty. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 3000;

export function QrScanner({
  isActive,
  onScan,
  onError,
}: QrScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      for (const { value } of codes) {
        if (value) {
          onScan(value);
        }
      }
    },
  });

  const reportMissingDevice = useEffectEvent(() =>
    onError(
      new Error(
        `No back camera found within ${DEVICE_DISCOVERY_TIMEOUT_MS} ms`,
      ),
    ),
  );

  useEffect(() => {
    if (!device) {
      const timer = setTimeout(
        () => reportMissingDevice(),
        DEVICE_DISCOVERY_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [device]);

  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      // The default SurfaceView ignores its parent's rounded corners and opacity.
      androidPreviewViewType="texture-view"
      onError={onError}
    />
  ) : null;
}

import { useEffect, type ReactElement } from 'react';
import type { QrScannerProps } from '../../../src/platform/adapters';
import { updatePhoneState, usePhoneState } from '../phone/phoneStore';

/** Draws an out-of-focus camera image of a watch, and scans the values that the panel provides. */
export function QrScanner({
  isActive,
  onScan,
  onError,
}: QrScannerProps): ReactElement {
  const { hasCamera } = usePhoneState().settings;

  useEffect(() => {
    if (!hasCamera) {
      onError(new Error('Cannot start the scanner: hasCamera is false'));
    }
  }, [hasCamera, onError]);

  useEffect(() => {
    updatePhoneState({ scanQrCode: isActive ? onScan : null });
    return () => updatePhoneState({ scanQrCode: null });
  }, [isActive, onScan]);

  return <div className="camera-view" />;
}

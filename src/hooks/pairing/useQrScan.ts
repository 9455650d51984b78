import { SECOND_MS } from '@pipit/domain/limits';
import {
  parsePairingUri,
  type PairingCredentials,
} from '@pipit/domain/pairingUri';
import { useEffect, useState } from 'react';
import { usePermission } from '../usePermission';

const FOREIGN_CODE_NOTICE_MS = 5 * SECOND_MS;

export interface QrScan {
  /** Null when the IMEI is typed. */
  credentials: PairingCredentials | null;
  cameraState: 'starting' | 'ready' | 'denied' | 'failed';
  isScanning: boolean;
  canResumeScan: boolean;
  hasForeignCode: boolean;
  handleScan: (value: string) => void;
  handleCameraError: () => void;
  skipScan: () => void;
  resumeScan: () => void;
  openSettings: () => void;
}

export function useQrScan(
  linkCredentials: PairingCredentials | undefined,
): QrScan {
  const { status, requestPermission, openSettings } = usePermission('camera');
  const [credentials, setCredentials] = useState(linkCredentials ?? null);
  const [isSkipped, setIsSkipped] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const canScan = !linkCredentials && !hasCameraFailed && status !== 'denied';
  const isScanning = canScan && !credentials && !isSkipped;

  useEffect(() => {
    if (isScanning && status === 'undetermined') {
      requestPermission();
    }
  }, [isScanning, requestPermission, status]);

  useEffect(() => {
    if (hasForeignCode) {
      const timer = setTimeout(
        () => setHasForeignCode(false),
        FOREIGN_CODE_NOTICE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [hasForeignCode]);

  function getCameraState(): QrScan['cameraState'] {
    if (hasCameraFailed) {
      return 'failed';
    }
    if (status === 'denied') {
      return 'denied';
    }
    return status === 'granted' ? 'ready' : 'starting';
  }

  return {
    credentials,
    cameraState: getCameraState(),
    isScanning,
    canResumeScan: canScan && !isScanning,
    hasForeignCode,
    handleScan(value) {
      const scannedCredentials = parsePairingUri(value);
      setCredentials(scannedCredentials);
      setHasForeignCode(scannedCredentials === null);
    },
    handleCameraError: () => setHasCameraFailed(true),
    skipScan: () => setIsSkipped(true),
    resumeScan() {
      setCredentials(null);
      setIsSkipped(false);
    },
    openSettings,
  };
}

import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { usePairingForm } from '../../hooks/pairing/usePairingForm';
import { useQrScan } from '../../hooks/pairing/useQrScan';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import type { ScreenProps } from '../../navigation/types';
import { DetailsStep } from './DetailsStep';
import { ScanStep } from './ScanStep';

export function PairWatchScreen({
  navigation,
  route,
}: ScreenProps<'PairWatch'>): ReactNode {
  const isFocused = useIsFocused();
  const scan = useQrScan(route.params);
  const form = usePairingForm(scan.credentials);
  const { claimId, isAccessRequested } = form;
  const isEditing = claimId === null && !isAccessRequested;

  useGoBackWhen(isAccessRequested);
  usePreventRemove(isEditing && scan.canResumeScan, () => {
    form.pairing.clearError();
    scan.resumeScan();
  });
  useEffect(() => {
    if (claimId && isFocused) {
      navigation.replace('PairingProgress', { claimId });
    }
  }, [claimId, isFocused, navigation]);

  return (
    <>
      {scan.isScanning ? (
        <ScanStep scan={scan} />
      ) : (
        <DetailsStep scan={scan} form={form} />
      )}
      <UnsavedChangesGuard
        hasChanges={isEditing && !scan.canResumeScan && form.hasChanges}
      />
    </>
  );
}

import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import type { WatchState } from '../../simulator/watchState';
import { usePhoneState } from '../phone/phoneStore';

const FOREIGN_QR_VALUE = 'https://example.com/lunch-menu';

/** Offers QR codes to the app's scanner while it is open. */
export function ScanButtons({
  watch,
}: {
  watch: WatchState;
}): ReactElement | null {
  const { scanQrCode } = usePhoneState();
  const pairingUri = watch.config?.pairingUri;
  if (!scanQrCode) {
    return null;
  }
  return (
    <div className="scan-buttons">
      <ScanLine size={18} />
      {pairingUri ? (
        <button onClick={() => scanQrCode(pairingUri)}>Scan this watch</button>
      ) : (
        <span>Select an unpaired watch to scan it</span>
      )}
      <button onClick={() => scanQrCode(FOREIGN_QR_VALUE)}>
        Scan a foreign QR
      </button>
    </div>
  );
}

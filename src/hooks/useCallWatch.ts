import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { useAdapters } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { useWatch } from './useWatch';

/** Returns a function that opens the dialer with the watch's SIM number. */
export function useCallWatch(watchId: string): () => Promise<void> {
  const { dialer } = useAdapters();
  const { simE164 } = useWatch(watchId);
  const showToast = useToast();
  return () =>
    dialer
      .dialNumber(simE164)
      .catch(() =>
        showToast(
          `This device can’t make calls. Dial ${formatPhoneNumber(simE164)} from a phone.`,
          'danger',
        ),
      );
}

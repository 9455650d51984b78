import { useEffect } from 'react';
import { useAdapters } from '../../contexts/DependenciesContext';
import { confirmPushReceipt, savePushToken } from '../../services/pushService';
import { requestWithRetry } from '../../services/retry';
import { setPushToken } from '../../store/slices/accountSlice';
import { usePermission } from '../usePermission';
import { useSession } from '../useSession';
import { useAppDispatch } from '../useStore';

/** Registers this phone for push messages and confirms each one that it could display. */
export function usePushSync(): void {
  const session = useSession();
  const dispatch = useAppDispatch();
  const { permissions, pushGateway } = useAdapters();
  const isGranted = usePermission('notifications').status === 'granted';

  useEffect(() => {
    if (isGranted) {
      return requestWithRetry(
        async () => {
          const token = await pushGateway.register();
          await savePushToken(session, token);
          return token;
        },
        token => dispatch(setPushToken(token)),
      );
    }
  }, [dispatch, isGranted, pushGateway, session]);

  useEffect(
    () =>
      pushGateway.onMessage(async message => {
        // Without a confirmation the server falls back to SMS or e-mail, which is
        // the correct outcome both without the permission and after a failed request.
        if ((await permissions.getStatus('notifications')) === 'granted') {
          await confirmPushReceipt(session, message.id).catch(() => {});
        }
      }),
    [permissions, pushGateway, session],
  );
}

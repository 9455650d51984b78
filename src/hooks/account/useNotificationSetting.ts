import type { NotificationSettings } from '@pipit/domain/types/user';
import { updateNotificationSetting } from '../../services/userService';
import { useAction } from '../useAction';
import { useOptimisticValue } from '../useOptimisticValue';
import { useProfile, useSession } from '../useSession';

export function useNotificationSetting(
  name: keyof NotificationSettings,
): [boolean, (isEnabled: boolean) => void] {
  const session = useSession();
  const update = useAction((isEnabled: boolean) =>
    updateNotificationSetting(session, name, isEnabled),
  );
  return useOptimisticValue(
    useProfile().notificationSettings[name],
    update.run,
  );
}

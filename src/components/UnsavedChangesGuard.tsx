import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DISCARD_CONFIRMATION } from './Confirmation';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before its screen is closed while hasChanges is true. To close the
 * screen after a save, render hasChanges as false first: see useGoBackWhen.
 */
export function UnsavedChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        {...DISCARD_CONFIRMATION}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}

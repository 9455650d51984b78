import { dismissSetup } from '../../store/slices/accountSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

export function useSetupDismissal(watchId: string): {
  isDismissed: boolean;
  dismissCard: () => void;
} {
  const dispatch = useAppDispatch();
  return {
    isDismissed: useAppSelector(state =>
      state.account.dismissedSetupWatchIds.includes(watchId),
    ),
    dismissCard: () => dispatch(dismissSetup(watchId)),
  };
}

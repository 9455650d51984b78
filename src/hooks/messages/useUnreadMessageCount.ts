import { selectUnreadMessages } from '../../store/messageSelectors';
import { useAppSelector } from '../useStore';

export function useUnreadMessageCount(watchId: string): number {
  return useAppSelector(state => selectUnreadMessages(state, watchId).length);
}

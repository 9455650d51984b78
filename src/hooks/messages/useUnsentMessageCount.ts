import { selectUnsentMessageIds } from '../../store/messageSelectors';
import { useAppSelector } from '../useStore';

/** Counts the sending and failed messages of all watches. */
export function useUnsentMessageCount(): number {
  return useAppSelector(state => selectUnsentMessageIds(state).length);
}

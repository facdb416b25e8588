import { useIsPremium } from '../../../libs/core/hooks/useIsPremium';
import { useAppSelector } from '../../../libs/redux/hooks';

/** Returns today's free messages, or null with premium and while the count is unknown. */
export function useRemainingCount(): number | null {
  const count = useAppSelector(state => state.chat.remainingMessageCount);
  return useIsPremium() ? null : count;
}

import { useAppSelector } from '../../redux/hooks';
import { selectSubscription } from '../../redux/reducers/subscriptionSlice';
import { hasPremium } from '../subscription/subscription';
import { useClockValue } from './useClock';

/** Uses the stored subscription and the clock, so it stays true offline until the period ends. */
export function useIsPremium(): boolean {
  const subscription = useAppSelector(selectSubscription);
  return useClockValue(instantMs => hasPremium(subscription, instantMs));
}

import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '@/state/hooks';
import { isSettled, lookUpOrder, type Outcome, type PendingOrder } from './pending-order';

/** Asks about a pending order now, and again after each `pauseMs`, until it is settled. */
export function useOutcome(
  sent: PendingOrder | null,
  pauseMs: number,
  onOutcome: (outcome: Outcome) => void,
) {
  const dispatch = useAppDispatch();
  const report = useEffectEvent(onOutcome);
  useEffect(() => {
    if (!sent) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    const ask = async () => {
      const outcome = await dispatch(lookUpOrder(sent));
      // Settling is what ends this effect, so that answer is reported regardless.
      if (isSettled(outcome) || !stopped) report(outcome);
      if (!isSettled(outcome) && !stopped) timer = setTimeout(ask, pauseMs);
    };
    void ask();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, sent, pauseMs]);
}

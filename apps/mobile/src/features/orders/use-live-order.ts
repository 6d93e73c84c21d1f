import { api } from '@ferreteria/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { settled } from '@/api/caches';
import { request } from '@/api/request';
import { useAppDispatch, useAppSelector, useOnline } from '@/state/hooks';
import { copyOf, keepForTill, lastSeq, latest, orderHeard, useOrderQuery } from './orders';

const afterFailureMs = 20_000;
const afterSilenceMs = 250;

/** An order that follows the server while it is in front: each request waits there for the next event. */
export function useLiveOrder(id: string) {
  const dispatch = useAppDispatch();
  const query = useOrderQuery(id);
  const order = latest([query.currentData, useAppSelector(copyOf(id))]);
  const since = order && lastSeq(order);
  const online = useOnline();
  const focused = useIsFocused();
  const inFront = useAppSelector((state) => state.publicCache.config.focused) && focused;
  const [{ error, tries }, setLink] = useState<{ error?: unknown; tries: number }>({ tries: 0 });

  useEffect(() => {
    if (order) dispatch(keepForTill([order]));
  }, [dispatch, order]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new try restarts the wait
  useEffect(() => {
    if (since === undefined || !inFront || !online) return;
    const abort = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const listen = async (wait: boolean) => {
      const news = await settled(
        request(api.getOrderEvents, { params: { id }, query: { since, wait } }, abort),
      );
      if (abort.signal.aborted) return;
      const failure = 'error' in news ? news.error : undefined;
      setLink((link) => (link.error === failure ? link : { ...link, error: failure }));
      if ('data' in news && news.data.order) dispatch(orderHeard(news.data.order));
      // Some networks cut a waiting request, so the one after a failure asks for an answer at once.
      timer = setTimeout(() => listen(!failure), failure ? afterFailureMs : afterSilenceMs);
    };
    void listen(true);
    return () => {
      abort.abort();
      clearTimeout(timer);
    };
  }, [dispatch, id, since, inFront, online, tries]);

  const refetch = () => {
    setLink({ tries: tries + 1 });
    return query.refetch();
  };
  return {
    query: { ...query, currentData: order, refetch },
    linkError: online ? error : { kind: 'offline' },
  };
}

import type { Endpoint, Output } from '@ferreteria/contract';
import { notifications } from '@mantine/notifications';
import { keepPreviousData, QueryCache, QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useGeneralWords, useProblemWords } from '../i18n/general';
import { call, problemOf, type Sent } from './client';

export const meKey = ['me'];

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (tries, error) => tries < 2 && ['offline', 'unavailable'].includes(problemOf(error).code),
      networkMode: 'always',
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error) {
      if (problemOf(error).code === 'unauthorized') queryClient.setQueryData(meKey, null);
    },
  }),
});

/** After any change everything on screen is read again: staff never look at a stale figure. */
export const refreshAll = () => queryClient.invalidateQueries();

export function useApi<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  { everyMs, staleTime }: { everyMs?: number; staleTime?: number } = {},
) {
  return useQuery<Output<E>>({
    queryKey: [endpoint.path, input],
    queryFn: ({ signal }) => call(endpoint, input, signal),
    // A list keeps its rows while the next page loads; one thing never stands in for another.
    placeholderData: endpoint.params ? undefined : keepPreviousData,
    refetchInterval: everyMs,
    refetchIntervalInBackground: true,
    staleTime,
  });
}

export function useProblemText() {
  const t = useProblemWords();
  return (error: unknown) => {
    const { code, details } = problemOf(error);
    const { reason, found }: { reason?: string; found?: string } = Object(details);
    return [t.maybe(reason ?? code) ?? t.maybe(code) ?? t('internal'), found && `(${found})`]
      .filter(Boolean)
      .join(' ');
  };
}

/** For a button with no form: says how it went in a toast. */
export function useAction<E extends Endpoint>(endpoint: E) {
  const general = useGeneralWords();
  const problemText = useProblemText();
  return useMutation({
    mutationFn: (input: Sent<E>) => call(endpoint, input),
    onSuccess: () =>
      void notifications.show({ message: general('saved'), color: 'green', withCloseButton: false }),
    onError: (error) =>
      void notifications.show({
        message: problemText(error),
        color: 'red',
        autoClose: 8000,
        withCloseButton: false,
      }),
    onSettled: refreshAll,
  });
}

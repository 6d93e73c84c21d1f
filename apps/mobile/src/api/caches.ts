import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { type Problem, problemOf } from './problem';

export const freshSeconds = 30;

// Whatever is in a cache is also kept on the device and shown offline, then checked when next shown.
// An endpoint whose answers must not outlive its screen sets `keepUnusedDataFor: 0`.
const policy = {
  baseQuery: fakeBaseQuery<Problem>(),
  keepUnusedDataFor: 6 * 60 * 60,
  refetchOnMountOrArgChange: freshSeconds,
  refetchOnReconnect: true,
  endpoints: () => ({}),
};

/** What any guest may see. */
export const publicCache = createApi({ ...policy, reducerPath: 'publicCache' });

/** What belongs to the customer; emptied at sign-out. */
export const privateCache = createApi({
  ...policy,
  reducerPath: 'privateCache',
  tagTypes: ['Address', 'Card', 'JobList', 'Order', 'Quote', 'TaxProfile', 'UsualProducts'],
});

/** For a part that only reads a query which a screen keeps fresh. */
export const quietly = { refetchOnMountOrArgChange: false };

/** A request's outcome in the form that `queryFn` returns. */
export function settled<Data>(call: Promise<Data>): Promise<{ data: NoInfer<Data> } | { error: Problem }> {
  return call.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: problemOf(error) }),
  );
}

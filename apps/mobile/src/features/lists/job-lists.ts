import { api, type JobList, type Output } from '@ferreteria/contract';
import { privateCache, settled } from '@/api/caches';
import { request } from '@/api/request';
import type { AppDispatch } from '@/state/store';

export type WantedLine = { productId: string; qty: number };

const index = { type: 'JobList', id: 'index' } as const;
const one = (id: string) => ({ type: 'JobList', id }) as const;

const jobLists = privateCache.injectEndpoints({
  endpoints: (build) => ({
    jobLists: build.query<Output<typeof api.listJobLists>, void>({
      queryFn: () => settled(request(api.listJobLists, {})),
      providesTags: [index],
    }),
    jobList: build.query<JobList, string>({
      queryFn: (id) => settled(request(api.getJobList, { params: { id } })),
      providesTags: (_list, _error, id) => [one(id)],
    }),
    createJobList: build.mutation<JobList, { name: string; lines: WantedLine[] }>({
      queryFn: (body) => settled(request(api.createJobList, { body })),
      invalidatesTags: [index],
    }),
    renameJobList: build.mutation<JobList, { id: string; name: string }>({
      queryFn: ({ id, name }) => settled(request(api.updateJobList, { params: { id }, body: { name } })),
      invalidatesTags: (list, _error, { id }) => (list ? [index, one(id)] : []),
    }),
    addToJobList: build.mutation<JobList, { id: string; lines: WantedLine[] }>({
      queryFn: ({ id, lines }) => settled(request(api.addToJobList, { params: { id }, body: { lines } })),
      invalidatesTags: (list, _error, { id }) => (list ? [index, one(id)] : []),
    }),
    deleteJobList: build.mutation<string, string>({
      queryFn: (id) => settled(request(api.deleteJobList, { params: { id } }).then(() => id)),
      invalidatesTags: [index],
    }),
  }),
});

export const {
  useJobListsQuery,
  useJobListQuery,
  useCreateJobListMutation,
  useRenameJobListMutation,
  useAddToJobListMutation,
  useDeleteJobListMutation,
} = jobLists;

type Lines = JobList['lines'];
let lastSave: Promise<unknown> = Promise.resolve();

/** Shows an edit at once and saves it after those before it. One that fails is taken back, and rejects. */
export const editLines = (id: string, edit: (lines: Lines) => Lines) => async (dispatch: AppDispatch) => {
  let lines: WantedLine[] | undefined;
  const shown = dispatch(
    jobLists.util.updateQueryData('jobList', id, (list) => {
      list.lines = edit(list.lines);
      lines = list.lines.map(({ productId, qty }) => ({ productId, qty }));
    }),
  );
  const save = lastSave.then(() => request(api.updateJobList, { params: { id }, body: { lines } }));
  lastSave = save.catch(() => {});
  try {
    await save;
    dispatch(privateCache.util.invalidateTags([index]));
  } catch (error) {
    shown.undo();
    dispatch(privateCache.util.invalidateTags([one(id)]));
    throw error;
  }
};

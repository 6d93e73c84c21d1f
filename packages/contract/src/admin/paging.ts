import { z } from 'zod';
import { page } from '../fields';

export const rowsPerPage = 50;

/** A list is counted no further, so that years of rows do not slow it. A total of this many means "or more". */
export const countLimit = (page: number) => (page + 99) * rowsPerPage;

export const searchedPage = z.object({ q: z.string().trim().max(100).optional(), page });

/** The version that a form was opened with; saving over a newer one is refused as `stale_edit`. */
export const version = z.int().min(0).max(1e9);

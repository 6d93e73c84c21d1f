import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, instant, page, pageOf, text } from '../fields';

const access = 'catalog.write';
const synonym = z.object({ phrase: text(80), means: text(200) });

export const searchApi = {
  listSynonyms: endpoint({
    method: 'GET',
    path: '/api/admin/synonyms',
    summary: 'The words that staff have taught the search',
    access,
    query: z.object({ page }),
    response: pageOf(synonym.extend({ id })),
  }),
  createSynonym: endpoint({
    method: 'POST',
    path: '/api/admin/synonyms',
    summary: "Teach a customer's word: `means` holds the catalog's words for it, separated by commas",
    access,
    body: synonym,
    response: byId,
    statuses: [201],
  }),
  deleteSynonym: endpoint({
    method: 'DELETE',
    path: '/api/admin/synonyms/:id',
    summary: 'Forget a taught word',
    access,
    params: byId,
  }),
  listMissedSearches: endpoint({
    method: 'GET',
    path: '/api/admin/missed-searches',
    summary: 'Searches that found nothing exact, commonest first',
    access,
    query: z.object({ page }),
    response: pageOf(z.object({ phrase: z.string(), count: z.int(), lastAt: instant })),
  }),
};

export type ImportingTables = {
  /** The columns that staff chose, by a hash of the file's headers. */
  import_mappings: { headersHash: string; mapping: string };
  postal_codes: { code: string; town: string; state: string; neighborhoods: string };
};

export type SearchTables = {
  synonyms: { id: string; phrase: string; means: string };
  missed_searches: { phrase: string; count: number; lastAt: number };
};

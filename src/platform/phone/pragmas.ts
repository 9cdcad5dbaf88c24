/** Large pages suit rows of JSON. FULL flushes each commit, so an entry survives a dead battery. */
export const PHONE_PRAGMAS =
  'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY';

/** Large pages suit rows of JSON. Temporary files would use up a browser's six file slots. */
export const SHARED_PRAGMAS =
  'PRAGMA page_size = 16384; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY';

/** FULL flushes each commit, so an entry survives a dead battery. */
export const PHONE_PRAGMAS = `${SHARED_PRAGMAS}; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL`;

const MEGABYTE = 1024 * 1024;

/** Every size limit that the app and the server enforce. Amounts are in hundredths. */
export const LIMITS = {
  operatorNameLength: 80,
  lineLength: 300,
  notesLength: 10_000,
  idLength: 64,
  typedAmount: 9_999_999_999,
  maxParticipants: 999,
  minDurationMin: 15,
  maxDurationMin: 1440,
  minYear: 1970,
  maxYear: 2100,
  commitmentDays: 366,
  seriesLength: 400,
  minPasswordLength: 8,
  maxPasswordLength: 256,
  emailLength: 254,
  syncChangeCount: 2000,
  syncRequestBytes: 10 * MEGABYTE,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 25_000_000,
  importBytes: 20 * MEGABYTE,
  importEntryCount: 50_000,
  deletionRetentionDays: 30,
} as const;

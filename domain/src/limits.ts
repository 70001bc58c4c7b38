const BYTES_PER_MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: BYTES_PER_MEGABYTE,
  photoBytes: 5 * BYTES_PER_MEGABYTE,
  importFileBytes: 5 * BYTES_PER_MEGABYTE,
  tableRowCount: 5_000,
  tankCount: 50,
  photoCount: 10,
  nameLength: 200,
  commentLength: 2_000,
  svgPathLength: 20_000,
  lengthM: 1_000,
  tonnes: 1_000_000,
  minYear: 2000,
  maxYear: 2100,
} as const;

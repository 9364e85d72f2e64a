/** The largest feed that the importer accepts. A feed over any of these limits fails with LIMIT_EXCEEDED. */

const BYTES_PER_MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  maxZipBytes: 500 * BYTES_PER_MB,
  maxUnzippedBytes: 2048 * BYTES_PER_MB,
  maxCentralDirectoryBytes: BYTES_PER_MB,
  maxRowBytes: BYTES_PER_MB,
  maxStopTimeCount: 15_000_000,
  maxShapePointCount: 15_000_000,
  // Applies to trips.txt and again after frequency expansion.
  maxTripCount: 5_000_000,
  // Applies to each other file. Their rows become objects, which take far more memory than a stop time.
  maxOtherRowCount: 2_000_000,
};

/** Constructors of the AppErrors that reject a feed. */
import { AppError } from "../utils/AppError.js";

const MAX_QUOTED_LENGTH = 120;

/** Shortens feed text for use in a message. */
export function truncateValue(value) {
  return value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
}

/** `details` may hold `fileName`, `row` (1 is a file's first row), `column` and `value`. */
export function createImportError(code, description, details = {}) {
  const { fileName, row } = details;
  const location = row === undefined ? fileName : `${fileName}, row ${row}`;
  return new AppError(code, location ? `${location}: ${description}` : description, { details });
}

export function createArchiveError(description, fileName) {
  return createImportError("INVALID_ARCHIVE", description, fileName ? { fileName } : {});
}

export function createLimitError(quantityName, limit, details) {
  return createImportError("LIMIT_EXCEEDED", `${quantityName} exceeds the limit of ${limit}`, details);
}

export function createValueError(expectedFormat, { fileName, row, column, value }) {
  const details = { fileName, row, column, value: truncateValue(value) };
  return createImportError(
    "INVALID_VALUE",
    `${column} must be ${expectedFormat}, got "${details.value}"`,
    details,
  );
}

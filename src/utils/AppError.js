/**
 * An expected failure. `code` selects the text that the rider sees, and `message` is the technical description.
 * `details` holds the values that the rider's text may name.
 */
export class AppError extends Error {
  constructor(code, message, { cause, details = {} } = {}) {
    super(message, { cause });
    this.name = "AppError";
    this.code = code;
    this.details = details;
  }
}

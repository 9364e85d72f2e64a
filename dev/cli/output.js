/** The CLI's output format: one JSON value per line. */

/** Prints `value` on one line. Fields whose names end in "At" are instants and print as ISO 8601. */
export function printJson(value) {
  console.log(
    JSON.stringify(value, (name, field) => (name.endsWith("At") ? new Date(field).toISOString() : field)),
  );
}

/** Writes a schedule and its shapes to a new, empty database. */
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { CREATE_TABLES_SQL, SCHEMA_VERSION, computeChecksum } from "./schema.js";
import { encodeSection } from "./sectionCodec.js";
import { splitSchedule } from "./sections.js";

// Rows are encoded on demand, and the screen updates during each native call. The byte count of a statement
// therefore bounds the time for which the writer blocks the JavaScript thread.
const STATEMENT_BYTES = 192 * 1024;
// SQLite allows 32,766 parameters in a statement.
const MAX_STATEMENT_ROW_COUNT = 1000;

// A new file has nothing to recover, and a journal in memory leaves no second file after a crash. Pages are
// written once, so a cache of 256 KiB is enough.
const WRITER_PRAGMAS_SQL = "PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -256;";

function* generateShapeRows(shapes) {
  for (let shapeIndex = 0; shapeIndex < shapes.length; shapeIndex++) {
    yield { keys: [shapeIndex], content: utf8fromStringLoose(shapes[shapeIndex]) };
  }
}

function* generatePartRows(schedule) {
  let partIndex = 0;
  for (const [section, values] of splitSchedule(schedule)) {
    for (const { encoding, content } of encodeSection(values)) {
      yield { keys: [partIndex++, section, encoding], content };
    }
  }
}

function insertBatch(connection, tableName, batch) {
  const placeholders = batch.map((values) => `(${values.map(() => "?").join()})`);
  return connection.run(`INSERT INTO ${tableName} VALUES ${placeholders.join()}`, batch.flat());
}

async function insertRows(connection, tableName, rows) {
  let batch = [];
  let batchBytes = 0;
  for (const { keys, content } of rows) {
    batch.push([...keys, content, computeChecksum(keys, content)]);
    batchBytes += content.length;
    if (batchBytes < STATEMENT_BYTES && batch.length < MAX_STATEMENT_ROW_COUNT) continue;
    await insertBatch(connection, tableName, batch);
    batch = [];
    batchBytes = 0;
  }
  if (batch.length > 0) await insertBatch(connection, tableName, batch);
}

/**
 * Stores readFeed's result in one transaction. A failure, such as a full disk, rejects with the adapter's error
 * and leaves a file that readSchedule refuses. The caller closes `connection` and deletes that file.
 */
export async function writeSchedule(connection, { schedule, shapes }) {
  await connection.execute(`${WRITER_PRAGMAS_SQL} BEGIN; ${CREATE_TABLES_SQL}`);
  await insertRows(connection, "shapes", generateShapeRows(shapes));
  await insertRows(connection, "parts", generatePartRows(schedule));
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION}; COMMIT;`);
}

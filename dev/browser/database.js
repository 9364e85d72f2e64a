/**
 * A database adapter over in-memory SQLite, because expo-sqlite's browser storage holds only five files.
 * Opening reads the database from `fileSystem`, and closing writes it back if it has changed.
 */
import { fromHex } from "@exodus/bytes/hex.js";
import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const OPEN_OPTIONS = { useNewConnection: true };

/**
 * In a browser, getAllAsync returns each BLOB as a view of memory that the next row overwrites or detaches.
 * The columns that are BLOBs in the first row are therefore selected as hexadecimal text.
 */
async function selectRows(connection, sql, parameters) {
  const firstRow = await connection.getFirstAsync(sql, parameters);
  const columns = Object.keys(firstRow ?? {});
  const blobColumns = columns.filter((column) => firstRow[column] instanceof Uint8Array);
  if (blobColumns.length === 0) return connection.getAllAsync(sql, parameters);

  const expressions = columns.map((column) =>
    blobColumns.includes(column) ? `hex("${column}") AS "${column}"` : `"${column}"`,
  );
  const rows = await connection.getAllAsync(`SELECT ${expressions.join()} FROM (${sql})`, parameters);
  for (const row of rows) {
    for (const column of blobColumns) row[column] = fromHex(row[column]);
  }
  return rows;
}

export function createMemoryDatabase(fileSystem) {
  // Copying a database into SQLite is slow, so an unchanged one stays open for the next reader of its path.
  let idleDatabase = null;

  async function openConnection(path) {
    const hasContent = (await fileSystem.getFileSize(path)) > 0;
    const previous = idleDatabase;
    idleDatabase = null;
    if (hasContent && previous?.path === path) return previous.connection;
    await previous?.connection.closeAsync();
    if (hasContent) return deserializeDatabaseAsync(await fileSystem.readFile(path), OPEN_OPTIONS);
    await fileSystem.writeFile(path, new Uint8Array());
    return openDatabaseAsync(":memory:", OPEN_OPTIONS);
  }

  async function saveAndClose(path, connection) {
    const bytes = await connection.serializeAsync();
    await connection.closeAsync();
    const isDeleted = (await fileSystem.getFileSize(path)) === null;
    if (bytes && !isDeleted) await fileSystem.writeFile(path, bytes);
  }

  return {
    async openDatabase(path) {
      const connection = await openConnection(path);
      let hasChanged = false;
      return {
        async execute(sql) {
          hasChanged = true;
          await connection.execAsync(sql);
        },
        async run(sql, parameters = []) {
          hasChanged = true;
          await connection.runAsync(sql, parameters);
        },
        getRows: (sql, parameters = []) => selectRows(connection, sql, parameters),
        async close() {
          if (hasChanged) await saveAndClose(path, connection);
          else idleDatabase = { path, connection };
        },
      };
    },
  };
}

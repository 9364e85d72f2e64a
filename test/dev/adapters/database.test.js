/** Tests that the Node database adapter behaves like expo-sqlite where the two libraries differ. */
import { registerCleanup } from "../../support/cleanups.js";
import { createTestAdapters } from "../../support/testAdapters.js";

async function openTestDatabase() {
  const connection = await createTestAdapters().database.openDatabase("schedules/test.db");
  registerCleanup(() => connection.close());
  await connection.execute("CREATE TABLE items (value)");
  return connection;
}

test("returns a BLOB as a plain Uint8Array with only the bytes of the bound view", async () => {
  const connection = await openTestDatabase();
  await connection.run("INSERT INTO items VALUES (?)", [Uint8Array.of(1, 2, 3, 4).subarray(1, 3)]);

  const [{ value }] = await connection.getRows("SELECT value FROM items");

  expect(value).toStrictEqual(Uint8Array.of(2, 3));
  expect(value.byteOffset).toBe(0);
});

test("rejects invalid SQL with an Error that has SQLite's message", async () => {
  const connection = await openTestDatabase();

  await expect(connection.getRows("SELECT * FROM missing")).rejects.toThrow("no such table: missing");
});

/** The database adapter over expo-sqlite. */
import { openDatabaseAsync } from "expo-sqlite";
import { getDataFile } from "./dataDirectory.js";

export function createDeviceDatabase() {
  return {
    async openDatabase(path) {
      // Both platforms parse `${directory}/${name}` as a URI, so both parts must stay percent-encoded.
      const { uri } = getDataFile(path);
      const separatorIndex = uri.lastIndexOf("/");
      // Without useNewConnection, callers that open the same path share one connection and its transaction.
      const connection = await openDatabaseAsync(
        uri.slice(separatorIndex + 1),
        { useNewConnection: true },
        uri.slice(0, separatorIndex),
      );

      return {
        execute: (sql) => connection.execAsync(sql),
        async run(sql, parameters = []) {
          await connection.runAsync(sql, parameters);
        },
        getRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
        close: () => connection.closeAsync(),
      };
    },
  };
}

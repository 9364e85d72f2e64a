/** Tests the stand-in server's address under `npm run dev`. */
import { selectServerHost } from "../../dev/serverHost.js";

test.each([
  [[], "0.0.0.0"],
  [["--host", "lan"], "0.0.0.0"],
  [["--web", "--localhost"], "127.0.0.1"],
  [["--host=localhost"], "127.0.0.1"],
  [["-m", "localhost"], "127.0.0.1"],
])("the Expo arguments %j select %s", (args, expectedHost) => {
  expect(selectServerHost(args)).toBe(expectedHost);
});

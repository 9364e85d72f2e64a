/** Tests how a saved line resolves in a later schedule. */
import { resolveLineReference } from "../../src/schedule/lineReferences.js";

const REFERENCE = { id: "7", shortName: "2", longName: "Waikiki", mode: "bus" };

test.each([
  ["follows the name after an id change", [{ id: "8", longName: "Kahala" }], "8"],
  ["rejects an id that another line reuses", [{ shortName: "40", longName: "Makaha" }], null],
  ["follows a renumbered line that keeps its id and long name", [{ shortName: "200" }], "7"],
  ["prefers the id among lines of one name", [{ id: "8" }, { id: "7" }], "7"],
  ["then prefers the long name", [{ id: "8", longName: "Hilo" }, { id: "9" }], "9"],
  ["rejects an ambiguous name", [{ id: "8" }, { id: "9" }], null],
  ["rejects a line of the other mode", [{ mode: "rail" }], null],
])("%s", (_title, lineFields, expectedId) => {
  const lines = lineFields.map((fields) => ({ ...REFERENCE, ...fields }));

  expect(resolveLineReference({ lines }, REFERENCE)?.id ?? null).toBe(expectedId);
});

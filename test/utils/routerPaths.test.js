/** Tests the encoding of route parameters. */
import fc from "fast-check";
import {
  decodeIdParameter,
  encodeIdParameter,
  getStopPath,
  parseIntegerParameter,
} from "../../src/utils/routerPaths.js";

test("any id survives encoding and decoding", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (id) => {
      expect(decodeIdParameter(encodeIdParameter(id))).toBe(id);
    }),
    { seed: 1, examples: [["~0041"]] },
  );
});

test("an id adds no path segment, query or fragment", () => {
  expect(getStopPath({ stopId: "../a?#%", mode: "bus", lineId: null })).toBe(
    "/stop/~002e~002e~002fa~003f~0023~0025?mode=bus",
  );
});

test.each([undefined, "", "-1", "1e3", "99999999999999999"])(
  "parseIntegerParameter rejects %j",
  (parameter) => {
    expect(parseIntegerParameter(parameter)).toBeNull();
  },
);

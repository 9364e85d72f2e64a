/** Tests the warnings about a schedule's validity period. */
import { getValidityWarning } from "../../src/schedule/feedValidity.js";

const current = { firstServiceDay: 100, validThroughDay: 200 };

test.each([
  [99, { kind: "notStarted", day: 100 }],
  [100, null],
  [192, null],
  [193, { kind: "endsSoon", day: 200 }],
  [200, { kind: "endsSoon", day: 200 }],
  [201, { kind: "ended", day: 200 }],
])("on day %i a schedule for days 100 to 200 has the warning %j", (currentDay, expectedWarning) => {
  expect(getValidityWarning({ current, pending: null }, currentDay)).toEqual(expectedWarning);
});

test("a pending schedule turns the end into a change", () => {
  const pending = { activationDay: 201, firstServiceDay: 201 };

  expect(getValidityWarning({ current, pending }, 193)).toEqual({ kind: "changesSoon", day: 201 });
});

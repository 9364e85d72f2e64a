/** Tests the common supersequence of sequences. */
import fc from "fast-check";
import { mergeSequences } from "../../src/utils/sequenceMerge.js";

function mergeLetters(texts) {
  return mergeSequences(texts.map((text) => [...text]));
}

test.each([
  ["adds nothing for a subsequence", ["ABCDE", "BD"], "ABCDE"],
  ["extends both ends", ["BCD", "AB", "DE"], "ABCDE"],
  ["keeps each of two parallel branches contiguous", ["AbcdZ", "AxyZ"], "AbcdxyZ"],
  ["puts a second origin just before its junction", ["ABCD", "xyCD"], "ABxyCD"],
  ["puts a second terminus just after its junction", ["ABCD", "ABxy"], "ABxyCD"],
  ["repeats the value at which a loop closes", ["ABCA", "BCA"], "ABCA"],
  ["repeats one value when two sequences disagree on the order", ["ABCD", "ACBD"], "ACBCD"],
  ["reorders two branches for a later sequence that has both", ["AxZ", "AyZ", "AyxZ"], "AyxZ"],
  ["appends a sequence that shares no value", ["ABC", "xy"], "ABCxy"],
])("%s", (_title, texts, expectedText) => {
  expect(mergeLetters(texts).values.join("")).toBe(expectedText);
});

test("matches a repeated value at the occurrence next to its successor", () => {
  expect(mergeLetters(["ABCBE", "BE"]).indexLists[1]).toEqual([3, 4]);
});

test("repeats no value when the sequences agree on one order", () => {
  fc.assert(
    fc.property(fc.array(fc.subarray([..."ABCDEFGHIJ"]), { maxLength: 8 }), (sequences) => {
      expect(mergeSequences(sequences).values).toHaveLength(new Set(sequences.flat()).size);
    }),
    { seed: 1, numRuns: 500 },
  );
});

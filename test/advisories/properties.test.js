/** Mutated advisory pages and alerts give storable advisories or UNRECOGNIZED_RESPONSE, and never another exception. */
import fc from "fast-check";
import * as v from "valibot";
import { limitAdvisories } from "../../src/advisories/advisoryRecords.js";
import { parseDisruptions } from "../../src/advisories/disruptions.js";
import { decodeHtml } from "../../src/advisories/htmlPage.js";
import { parseRealtimeAlerts } from "../../src/advisories/realtimeAlerts.js";
import { createRiderAlert, parseAlertDetail, parseAlertLinks } from "../../src/advisories/riderAlerts.js";
import { ADVISORIES_STORE } from "../../src/store/advisories.store.js";
import {
  buildAlertListing,
  buildDetailPage,
  buildDisruptionPage,
  buildNotice,
  encodeAlerts,
  REQUEST,
} from "../support/advisoryFixtures.js";

const TOKENS = [
  "<",
  "<p>",
  "</div>",
  "<b>",
  "<!--",
  "<script>",
  "&#xD800;",
  "<meta charset=x",
  "9",
  "\xff\xff\xff\xff",
];
const MUTATIONS = fc.array(
  fc.record({
    offset: fc.noBias(fc.nat(10_000)),
    deletedByteCount: fc.constantFrom(0, 0, 1, 1, 1, 2, 20, Infinity),
    insertedBytes: fc.oneof(
      fc.uint8Array({ maxLength: 2 }),
      fc.constantFrom(...TOKENS).map((token) => Buffer.from(token, "latin1")),
    ),
  }),
  { minLength: 1, maxLength: 3 },
);

function mutateBytes(original, mutations) {
  const bytes = [...Buffer.from(original)];
  for (const { offset, deletedByteCount, insertedBytes } of mutations) {
    bytes.splice(offset % (bytes.length + 1), deletedByteCount, ...insertedBytes);
  }
  return Uint8Array.from(bytes);
}

function checkMutations(original, parseResponse, { minAdvisoryCount = 1 } = {}) {
  const outcomes = new Set();
  const property = fc.property(MUTATIONS, (mutations) => {
    try {
      const advisories = parseResponse({ headers: {}, bytes: mutateBytes(original, mutations) });
      const snapshot = { systemId: "", format: "", fetchedAt: 0, ...limitAdvisories(advisories) };
      v.assert(ADVISORIES_STORE.schema, { snapshots: [snapshot] });
      expect(advisories.length).toBeGreaterThanOrEqual(minAdvisoryCount);
      outcomes.add("parsed");
    } catch (error) {
      if (error.code !== "UNRECOGNIZED_RESPONSE") throw error;
      outcomes.add("refused");
    }
  });
  fc.assert(property, { seed: 20270108, numRuns: 2000 });
  expect(outcomes).toEqual(new Set(["parsed", "refused"]));
}

test("a mutated disruption page gives at least one advisory or a typed error", () => {
  const html = buildDisruptionPage(
    buildNotice("Closure", "Route(s) 1, 2.", "(stop #437)"),
    buildNotice("Rain"),
  );

  checkMutations(html, (response) => parseDisruptions(decodeHtml(response), REQUEST));
});

test("a mutated alert listing gives at least one advisory or a typed error", () => {
  checkMutations(buildAlertListing(["Parade", "Night Work"]), (response) =>
    parseAlertLinks(decodeHtml(response), REQUEST.url).map((link) => createRiderAlert(link)),
  );
});

test("a mutated detail page gives an advisory or a typed error", () => {
  const [link] = parseAlertLinks(buildAlertListing(["Parade"]), REQUEST.url);

  checkMutations(buildDetailPage("Use stop #131.", "3, &amp; A LINE"), (response) => [
    createRiderAlert(link, parseAlertDetail(decodeHtml(response), link)),
  ]);
});

test("a mutated alert feed gives advisories or a typed error", () => {
  const selectors = [{ lineId: "2", routeType: 3, stopId: "A", tripId: "T1", directionId: 1 }];
  const feedBytes = encodeAlerts([{ selectors, periods: [[1.8e12, 1.9e12]] }, { body: "Use King Street." }]);

  // A feed that is cut directly after its header is a valid empty feed.
  checkMutations(feedBytes, ({ bytes }) => parseRealtimeAlerts(bytes, REQUEST), { minAdvisoryCount: 0 });
});

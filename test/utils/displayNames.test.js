/** Tests the title case of feed names. */
import { formatLineName, formatName } from "../../src/utils/displayNames.js";

test.each([
  ["S KING ST + OPP MCCULLY ST", "S King St + Opp McCully St"],
  ["HO'AE'AE WEST LOCH STATION", "Hoʻaeʻae West Loch Station"],
  ["KEONEAE UH WEST OAHU", "Keoneae UH West Oahu"],
  ["U.H. MANOA", "U.H. Manoa"],
  ["ʻEWA BEACH", "ʻEwa Beach"],
  ["KŪHIŌ AVE", "Kūhiō Ave"],
  ["CHILDREN'S CENTER", "Children's Center"],
  ["O'BRIEN RD", "O'Brien Rd"],
  ["10TH AVE + H1 FWY", "10th Ave + H1 Fwy"],
  ["VALLEY OF THE TEMPLES", "Valley of the Temples"],
  ["EWA BEACH via Arizona Memorial", "Ewa Beach via Arizona Memorial"],
  ["JFK/UMass", "JFK/UMass"],
  ["JR佐賀駅", "JR佐賀駅"],
])("formatName turns %s into %s", (name, expectedName) => {
  expect(formatName(name)).toBe(expectedName);
});

test.each([
  [{ shortName: "CT", longName: "Crosstown" }, "CT"],
  [{ shortName: "A LINE", longName: "" }, "A Line"],
  [{ shortName: "", longName: "SKYLINE" }, "Skyline"],
  [{ id: "7", shortName: "", longName: "" }, "7"],
])("formatLineName turns %j into %s", (line, expectedName) => {
  expect(formatLineName(line)).toBe(expectedName);
});

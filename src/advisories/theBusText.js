/** The conventions that TheBus's disruption and rider alert pages share. */

export const THEBUS_TIMEZONE = "Pacific/Honolulu";
/** "Route(s) 1, 1L." */
export const LINE_ROW = /^route\(s\):? ?(.+)$/i;

const LINE_SEPARATOR = /[,;&/.()]|\band\b/i;
/** "stop #437", and lists such as "stops #437, #438 and #440". */
const STOP_LIST = /\bstops? ?# ?\d+(?:(?:[ ,&/]|and){1,6}# ?\d+){0,50}/gi;
const EMPTY_STATEMENT =
  /^(?:currently,? )?(?:there (?:are|is) )?(?:currently )?no (?:current |active |known )?(service disruption|rider alert)s?(?: reported| posted)?(?: at this time| at the moment| today)?[.!]?$/i;

/** Returns a selector for each line of `lineList`, such as "3, C, & A LINE", and for each stop that `text` names. */
export function parseSelectors(lineList, text) {
  const lineNames = lineList.split(LINE_SEPARATOR).map((name) => name.trim());
  const stopCodes = (text.match(STOP_LIST) ?? []).flatMap((stopList) => stopList.match(/\d+/g));
  return [
    ...[...new Set(lineNames)].filter(Boolean).map((lineName) => ({ lineName })),
    ...[...new Set(stopCodes)].map((stopCode) => ({ stopCode })),
  ];
}

/** Returns whether a whole visible row states that there is no `subject`: "service disruption" or "rider alert". */
export function hasEmptyStatement(rows, subject) {
  return rows.some((row) => !row.isHidden && EMPTY_STATEMENT.exec(row.text)?.[1].toLowerCase() === subject);
}

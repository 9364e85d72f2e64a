/** Limits and refresh intervals of advisories. */
import { MS_PER_MINUTE } from "../utils/calendarDays.js";

export const ADVISORY_TIMEOUT_MS = 15_000;
export const MAX_RESPONSE_BYTES = 1_000_000;

/** Requests for detail pages in one refresh of a source, and how many of them run at once. */
export const MAX_DETAIL_REQUEST_COUNT = 20;
export const DETAIL_CONCURRENCY = 4;

/** In UTF-16 code units, for each translation. */
export const MAX_TITLE_LENGTH = 500;
export const MAX_BODY_LENGTH = 20_000;

/** The catalog's sources share one AsyncStorage value, which Android cannot read above about 2 MB. */
export const MAX_STORED_BYTES_PER_SOURCE = 300_000;

/** Refresh intervals while the list is open, while a schedule screen is open, and after a failure. */
export const LIST_REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;
export const NOTE_REFRESH_INTERVAL_MS = 30 * MS_PER_MINUTE;
export const RETRY_INTERVAL_MS = 5 * MS_PER_MINUTE;

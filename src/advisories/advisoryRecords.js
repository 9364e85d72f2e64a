/** Builds the advisory records that every parser returns, within the storage limits. */
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import CRC32 from "crc-32";
import { MAX_BODY_LENGTH, MAX_STORED_BYTES_PER_SOURCE, MAX_TITLE_LENGTH } from "../config/advisories.js";
import { AppError } from "../utils/AppError.js";

export function createUnrecognizedError(message, cause) {
  return new AppError("UNRECOGNIZED_RESPONSE", message, { cause });
}

export function assertMaxLength(name, items, maxLength) {
  if (items.length > maxLength)
    throw createUnrecognizedError(`the response has more than ${maxLength} ${name}`);
}

/** Returns the translations of `text`, whose language is not declared. */
export function createTranslations(text) {
  return text ? [{ language: "", text }] : [];
}

function truncateTranslations(translations, maxLength) {
  return translations.map(({ language, text }) => ({
    language,
    text: text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text,
  }));
}

/** `key` is any text that identifies the advisory. Its checksum is the id, which is safe in a router path. */
export function createAdvisory({ key, title, body = [], ...fields }) {
  return {
    id: (CRC32.str(key) >>> 0).toString(16),
    title: truncateTranslations(title, MAX_TITLE_LENGTH),
    body: truncateTranslations(body, MAX_BODY_LENGTH),
    url: "",
    publishedAt: null,
    hasPublishedTime: false,
    fetchedAt: null,
    periods: [],
    selectors: [],
    ...fields,
  };
}

/** Returns `{ advisories, omittedCount }`: the distinct advisories that fit the storage limit of one source. */
export function limitAdvisories(allAdvisories) {
  const advisoriesById = new Map(allAdvisories.map((advisory) => [advisory.id, advisory]));
  const advisories = [];
  let freeByteCount = MAX_STORED_BYTES_PER_SOURCE;
  for (const advisory of advisoriesById.values()) {
    const byteCount = utf8fromStringLoose(JSON.stringify(advisory)).length;
    if (byteCount > freeByteCount) continue;
    freeByteCount -= byteCount;
    advisories.push(advisory);
  }
  return { advisories, omittedCount: advisoriesById.size - advisories.length };
}

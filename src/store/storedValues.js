/** Reads and backs up the AsyncStorage value of a store, which is the JSON `{ version, state }`. */
import * as v from "valibot";

function parseStoredText(text, { version, schema }) {
  try {
    const value = JSON.parse(text);
    if (value.version > version) return { status: "newerVersion" };
    const { state } = v.parse(v.object({ version: v.literal(version), state: schema }), value);
    return { status: "loaded", state };
  } catch {
    return { status: "unreadable" };
  }
}

/**
 * Returns `{ status, state, text }`. `status` is "loaded", "newerVersion" or "unreadable", and only "loaded" comes
 * with a `state`. `text` is undefined when `getItem` fails.
 */
export async function readStoredValue(storage, key, definition) {
  const text = await storage.getItem(key).catch(() => undefined);
  if (text === undefined) return { status: "unreadable" };
  if (text === null) return { status: "loaded", state: definition.defaults, text };
  return { ...parseStoredText(text, definition), text };
}

/** Saves `text` under `<key>.backup.<number>`, and never replaces a different backup. */
export async function saveBackup(storage, key, text) {
  for (let backupNumber = 1; ; backupNumber++) {
    const backupKey = `${key}.backup.${backupNumber}`;
    const backupText = await storage.getItem(backupKey);
    if (backupText === null || backupText === text) return storage.setItem(backupKey, text);
  }
}

/** Encodes a section as blobs, called parts, each small enough to process without blocking the screen. */
import { utf8fromStringLoose, utf8toStringLoose } from "@exodus/bytes/utf8.js";
import { concatenateTypedArrays } from "../utils/typedArrays.js";

// Elements are stored in the platform's byte order, which is little-endian on every phone.
const TYPED_ARRAY_TYPES = { Int8Array, Uint8Array, Int16Array, Int32Array };
const RECORDS_ENCODING = "records";
const STRINGS_ENCODING = "strings";

const BYTES_PER_PART = 128 * 1024;
const RECORDS_PER_PART = 512;
const STRINGS_PER_PART = 4096;

/** Replaces each repeated string with the index of its first occurrence. Frequency trips repeat their id. */
function compressStrings(strings) {
  const firstIndexes = new Map();
  return strings.map((text, index) => {
    const firstIndex = firstIndexes.get(text);
    if (firstIndex === undefined) firstIndexes.set(text, index);
    return firstIndex ?? text;
  });
}

function expandStrings(values) {
  for (let index = 0; index < values.length; index++) {
    if (typeof values[index] === "number") values[index] = values[values[index]];
  }
  return values;
}

/** Yields the `{ encoding, content }` of each part of `values`. An empty JSON section has one part. */
export function* encodeSection(values) {
  if (ArrayBuffer.isView(values)) {
    const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    for (let start = 0; start < bytes.length; start += BYTES_PER_PART) {
      yield { encoding: values.constructor.name, content: bytes.slice(start, start + BYTES_PER_PART) };
    }
    return;
  }
  const hasStrings = typeof values[0] === "string";
  const partLength = hasStrings ? STRINGS_PER_PART : RECORDS_PER_PART;
  for (let start = 0; start === 0 || start < values.length; start += partLength) {
    const part = values.slice(start, start + partLength);
    const content = utf8fromStringLoose(JSON.stringify(hasStrings ? compressStrings(part) : part));
    yield { encoding: hasStrings ? STRINGS_ENCODING : RECORDS_ENCODING, content };
  }
}

/** Returns the values that the `parts` of one section hold. */
export function decodeSection(parts) {
  const { encoding } = parts[0];
  const contents = parts.map((part) => part.content);
  const ArrayType = TYPED_ARRAY_TYPES[encoding];
  if (ArrayType) return new ArrayType(concatenateTypedArrays(contents, Uint8Array).buffer);
  const arrays = contents.map((content) => JSON.parse(utf8toStringLoose(content)));
  return [].concat(...(encoding === STRINGS_ENCODING ? arrays.map(expandStrings) : arrays));
}

/** Writes the zip layouts that fflate does not: zip64, data descriptors and false central directory values. */
import { crc32, deflateRawSync } from "node:zlib";

const ZIP64_PLACEHOLDER = 0xffffffff;
const DATA_DESCRIPTOR_FLAG = 8;

/** Encodes `values` as little-endian integers. Each digit of `widths` is the byte count of one value. */
function packFields(widths, values) {
  return Buffer.concat(
    values.map((value, index) => {
      const field = Buffer.alloc(8);
      field.writeBigUInt64LE(BigInt(value));
      return field.subarray(0, Number(widths[index]));
    }),
  );
}

function packEntry(path, entry, offset, { isZip64, hasDataDescriptors }) {
  const { data, checksum, byteCount, method } = entry;
  const name = Buffer.from(path);
  const flags = entry.flags | (hasDataDescriptors ? DATA_DESCRIPTOR_FLAG : 0);
  const descriptor = [checksum, data.length, byteCount];
  const packCommonFields = (sizes, extraLength) =>
    packFields("222444422", [45, flags, method, 0, ...sizes, name.length, extraLength]);
  const extra = packFields("22888", isZip64 ? [1, 24, byteCount, data.length, offset] : []);
  return {
    local: Buffer.concat([
      packFields("4", [0x04034b50]),
      packCommonFields(hasDataDescriptors ? [0, 0, 0] : descriptor, 0),
      name,
      data,
      packFields("4444", hasDataDescriptors ? [0x08074b50, ...descriptor] : []),
    ]),
    central: Buffer.concat([
      packFields("42", [0x02014b50, 45]),
      packCommonFields(isZip64 ? [checksum, ZIP64_PLACEHOLDER, ZIP64_PLACEHOLDER] : descriptor, extra.length),
      packFields("22244", [0, 0, 0, 0, isZip64 ? ZIP64_PLACEHOLDER : offset]),
      name,
      extra,
    ]),
  };
}

/** `options.overrides[path]` may replace an entry's `data`, `checksum`, `byteCount`, `method` or `flags`. */
export function writeZip(files, options = {}) {
  const { isZip64, comment = "", overrides = {} } = options;
  let offset = 0;
  const entries = Object.entries(files).map(([path, text]) => {
    const bytes = Buffer.from(text);
    const entry = {
      data: deflateRawSync(bytes),
      checksum: crc32(bytes),
      byteCount: bytes.length,
      method: 8,
      flags: 0,
    };
    const packedEntry = packEntry(path, { ...entry, ...overrides[path] }, offset, options);
    offset += packedEntry.local.length;
    return packedEntry;
  });
  const directory = Buffer.concat(entries.map((entry) => entry.central));
  const counts = [entries.length, entries.length, directory.length];
  return Buffer.concat([
    ...entries.map((entry) => entry.local),
    directory,
    packFields("4822448888", isZip64 ? [0x06064b50, 44, 45, 45, 0, 0, ...counts, offset] : []),
    packFields("4484", isZip64 ? [0x07064b50, 0, offset + directory.length, 1] : []),
    packFields("42222442", [
      0x06054b50,
      0,
      0,
      ...counts,
      isZip64 ? ZIP64_PLACEHOLDER : offset,
      comment.length,
    ]),
    Buffer.from(comment),
  ]);
}

/** Decodes a protocol buffer by a schema. pbf checks neither bounds nor wire types, so this file does. */
import { PbfReader } from "pbf";

const VARINT_WIRE_TYPE = 0;
const BYTES_WIRE_TYPE = 2;

function readValue(reader, { name, type }) {
  const expectedWireType = type === "varint" ? VARINT_WIRE_TYPE : BYTES_WIRE_TYPE;
  if (reader.type !== expectedWireType) {
    throw new TypeError(`field ${name} must have wire type ${expectedWireType}, got ${reader.type}`);
  }
  if (type === "varint") return reader.readVarint();
  return type === "string" ? reader.readString() : decodeMessage(reader.readBytes(), type);
}

/**
 * `schema` maps field numbers to `{ name, type, isRepeated }`, where `type` is "varint", "string" or a schema.
 * An absent field is undefined, and an unknown one is skipped. Throws if `bytes` is truncated or malformed.
 */
export function decodeMessage(bytes, schema) {
  const reader = new PbfReader(bytes);
  const message = {};
  while (reader.pos < bytes.length) {
    const fieldNumber = reader.nextField();
    if (fieldNumber === 0) throw new RangeError(`fieldNumber is 0 before offset ${reader.pos}`);
    const field = schema[fieldNumber];
    if (field?.isRepeated) (message[field.name] ??= []).push(readValue(reader, field));
    else if (field) message[field.name] = readValue(reader, field);
    else reader.skip(reader.type);
  }
  if (reader.pos !== bytes.length) {
    throw new RangeError(`the fields of a ${bytes.length}-byte message end at offset ${reader.pos}`);
  }
  return message;
}

/** Selects the address on which the stand-in server listens under `npm run dev`. */
import { parseArgs } from "node:util";

const HOST_OPTIONS = { localhost: { type: "boolean" }, host: { type: "string", short: "m" } };

/** Follows Metro: loopback if the Expo arguments `args` ask for it, and otherwise every interface, for a phone. */
export function selectServerHost(args) {
  const { values } = parseArgs({ args, options: HOST_OPTIONS, strict: false });
  return values.localhost || values.host === "localhost" ? "127.0.0.1" : "0.0.0.0";
}

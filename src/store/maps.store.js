/** The stored state of maps. */
import * as v from "valibot";

export const MAPS_STORE = { name: "maps", version: 1, schema: v.object({}), defaults: {} };

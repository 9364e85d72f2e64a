/** The stored state of favorites. */
import * as v from "valibot";

export const FAVORITES_STORE = { name: "favorites", version: 1, schema: v.object({}), defaults: {} };

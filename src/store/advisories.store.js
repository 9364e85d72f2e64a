/** The stored state of advisories. */
import * as v from "valibot";

export const ADVISORIES_STORE = { name: "advisories", version: 1, schema: v.object({}), defaults: {} };

/** The stored state of alarm. */
import * as v from "valibot";

export const ALARM_STORE = { name: "alarm", version: 1, schema: v.object({}), defaults: {} };

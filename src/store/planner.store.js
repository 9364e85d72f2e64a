/** The stored state of planner. */
import * as v from "valibot";

export const PLANNER_STORE = { name: "planner", version: 1, schema: v.object({}), defaults: {} };

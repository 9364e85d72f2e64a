/** The rider's settings. They apply to every system. */
import * as v from "valibot";
import { DEFAULT_WALKING_SPEED_MPS } from "../config/walking.js";
import { MODES } from "../schedule/listings.js";

export const SETTINGS_STORE = {
  name: "settings",
  version: 1,
  schema: v.object({
    mode: v.picklist(MODES),
    walkingSpeedMps: v.pipe(v.number(), v.gtValue(0)),
    /** A language code, or null to follow the device. */
    language: v.nullable(v.string()),
  }),
  defaults: { mode: "bus", walkingSpeedMps: DEFAULT_WALKING_SPEED_MPS, language: null },
  // A full disk must not prevent a switch of mode.
  allowsUnsavedChanges: true,
};

/** The latest arrival alarm. There is one for all systems, and it records the system that it belongs to. */
import * as v from "valibot";
import { MAX_LEAD_MIN, MIN_LEAD_MIN } from "../config/alarm.js";

const ALARM_SCHEMA = v.object({
  id: v.string(),
  systemId: v.string(),
  /** The agency's time zone, so that the alarm can be shown without its system's schedule. */
  timezone: v.string(),
  stopName: v.string(),
  itinerarySummary: v.string(),
  arrivalAt: v.number(),
  leadMin: v.pipe(v.number(), v.integer(), v.minValue(MIN_LEAD_MIN), v.maxValue(MAX_LEAD_MIN)),
  fireAt: v.number(),
  notificationId: v.string(),
  notificationText: v.object({ title: v.string(), body: v.string() }),
  state: v.picklist(["scheduled", "fired", "cancelled"]),
});

export const ALARM_STORE = {
  name: "alarm",
  version: 1,
  schema: v.object({ alarm: v.nullable(ALARM_SCHEMA), hasOpenedExactAlarmSettings: v.boolean() }),
  defaults: { alarm: null, hasOpenedExactAlarmSettings: false },
};

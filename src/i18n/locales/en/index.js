/** The English text, one file per feature. */
import about from "./about.json";
import advisories from "./advisories.json";
import alarm from "./alarm.json";
import { CATALOG_NAMES } from "./catalog.js";
import common from "./common.json";
import errors from "./errors.json";
import favorites from "./favorites.json";
import formats from "./formats.json";
import lines from "./lines.json";
import maps from "./maps.json";
import more from "./more.json";
import nearby from "./nearby.json";
import nearest from "./nearest.json";
import planner from "./planner.json";
import settings from "./settings.json";
import shell from "./shell.json";
import stopDetail from "./stopDetail.json";
import stops from "./stops.json";
import sync from "./sync.json";
import systems from "./systems.json";
import timetable from "./timetable.json";
import trip from "./trip.json";
import website from "./website.json";

export const ENGLISH = {
  about,
  advisories,
  alarm,
  catalog: CATALOG_NAMES,
  common,
  errors,
  favorites,
  formats,
  lines,
  maps,
  more,
  nearby,
  nearest,
  planner,
  settings,
  shell,
  stopDetail,
  stops,
  sync,
  systems,
  timetable,
  trip,
  website,
};

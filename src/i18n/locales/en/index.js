/** The English text, one file per feature. */
import common from "./common.json";
import errors from "./errors.json";
import formats from "./formats.json";
import shell from "./shell.json";
import stopDetail from "./stopDetail.json";
import stops from "./stops.json";
import systems from "./systems.json";

export const ENGLISH = { common, errors, formats, shell, stopDetail, stops, systems };

/** Expands each sample line into two patterns, with their curbs, run times and shapes. */
import { getBearing, getDistanceM, METERS_PER_DEGREE } from "../../src/utils/geo.js";
import { SAMPLE_LINES } from "./lines.js";
import { SHARED_STOPS, STREET_STOPS } from "./stops.js";

const WESTBOUND_CODE_OFFSET = 5000;
const CURB_OFFSET_DEGREES = 12 / METERS_PER_DEGREE;
const SPEED_MPS = { bus: 10, rail: 18 };
const DWELL_MIN = 1;

function getStopCenter(stopKey) {
  const [code, name, lat, lon] = STREET_STOPS[stopKey] ?? SHARED_STOPS[stopKey];
  return { code, name, lat, lon, hasTwoCurbs: stopKey in STREET_STOPS };
}

function getCurb(center, isEastbound) {
  if (!center.hasTwoCurbs) return center;
  return isEastbound
    ? { ...center, lat: center.lat - CURB_OFFSET_DEGREES }
    : { ...center, lat: center.lat + CURB_OFFSET_DEGREES, code: center.code + WESTBOUND_CODE_OFFSET };
}

function buildPattern(line, directionId) {
  const shapePoints = line.stopKeys.map(getStopCenter);
  if (directionId === 1) shapePoints.reverse();

  let offsetMin = 0;
  const stops = shapePoints.map((center, stopPosition) => {
    const previousCenter = shapePoints[stopPosition - 1] ?? center;
    const nextCenter = shapePoints[stopPosition + 1] ?? center;
    if (stopPosition > 0) {
      offsetMin += DWELL_MIN + Math.ceil(getDistanceM(previousCenter, center) / SPEED_MPS[line.mode] / 60);
    }
    return { ...getCurb(center, getBearing(previousCenter, nextCenter) > 0), offsetMin };
  });
  return { id: `${line.id}-${directionId}`, line, directionId, stops, shapePoints };
}

/** `[{ id, line, directionId, stops: [{ code, name, lat, lon, offsetMin }], shapePoints }]` */
export const SAMPLE_PATTERNS = SAMPLE_LINES.flatMap((line) => [buildPattern(line, 0), buildPattern(line, 1)]);

/** The app's images as SVG. The logo is a road in perspective whose lane markings form the letter A, and a sun. */
import { COLORS } from "../../src/theme/colors.js";

const SUN_COLOR = "#FCD34D";

// The logo's coordinates run from -50 to 50 on both axes.
const ROAD_POINTS = "-8,-33 8,-33 35,31 -35,31";
const ROAD_CORNER_RADIUS = 3;
const SUN = { x: 29, y: -26, radius: 10 };
const VANISHING_POINT_Y = -38;
const MARKING_SLOPE = 0.135;
/** The top and bottom of each lane marking. The last one separates the legs of the A. */
const MARKING_RANGES = [
  [-26, -19],
  [-13, 2],
  [12, 40],
];

function drawMarking([topY, bottomY]) {
  const [topX, bottomX] = [topY, bottomY].map((y) => (y - VANISHING_POINT_Y) * MARKING_SLOPE);
  return `<polygon points="${-topX},${topY} ${topX},${topY} ${bottomX},${bottomY} ${-bottomX},${bottomY}"/>`;
}

/** `scale` is the size of the logo's coordinate range as a fraction of the image. */
export function drawImage({ sizePx, scale, backgroundColor = "none", sunColor = SUN_COLOR }) {
  const bounds = `x="-50" y="-50" width="100" height="100"`;
  // The markings are transparent, because Android uses only the alpha channel of a one-color icon.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100">
    <mask id="markings"><rect ${bounds} fill="white"/>${MARKING_RANGES.map(drawMarking).join("")}</mask>
    <rect ${bounds} fill="${backgroundColor}"/>
    <g transform="scale(${scale})">
      <circle cx="${SUN.x}" cy="${SUN.y}" r="${SUN.radius}" fill="${sunColor}"/>
      <polygon points="${ROAD_POINTS}" mask="url(#markings)" fill="${COLORS.onPrimary}"
        stroke="${COLORS.onPrimary}" stroke-width="${2 * ROAD_CORNER_RADIUS}" stroke-linejoin="round"/>
    </g>
  </svg>`;
}

// At a scale of 1 the logo about fills the image's inscribed circle. Android's safe zone is a circle of 66/108.
const ADAPTIVE_SCALE = 0.52;

export const IMAGES = [
  { fileName: "icon.png", sizePx: 1024, scale: 0.86, backgroundColor: COLORS.primary },
  { fileName: "adaptive-icon.png", sizePx: 1024, scale: ADAPTIVE_SCALE },
  { fileName: "monochrome-icon.png", sizePx: 1024, scale: ADAPTIVE_SCALE, sunColor: COLORS.onPrimary },
  { fileName: "notification-icon.png", sizePx: 96, scale: 1.18, sunColor: COLORS.onPrimary },
  { fileName: "splash-icon.png", sizePx: 1024, scale: 1 },
];

/** The SVG primitives of every drawn map. Their coordinates and sizes are viewport points. */
import Svg, { Path } from "react-native-svg";
import { COLORS } from "../../theme/colors.js";

/** Path data holds integers in these units, because integers are much faster to format than fractions. */
const UNITS_PER_POINT = 10;

function formatPoint({ x, y }) {
  return `${Math.round(x * UNITS_PER_POINT)} ${Math.round(y * UNITS_PER_POINT)}`;
}

function RoundStroke({ color, width, ...pathProps }) {
  if (pathProps.d === "") return null;
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width * UNITS_PER_POINT}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

export function MapCanvas({ viewport: { width, height }, children }) {
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${formatPoint({ x: width, y: height })}`}>
      {children}
    </Svg>
  );
}

/** Draws `parts`, each an array of points, as one native view. `casingWidth` adds a white outline. */
export function MapPath({ parts, color, width, casingWidth = 0, isDashed = false, testID }) {
  const pathData = parts.map((points) => `M${points.map(formatPoint).join("L")}`).join("");
  const dashLengths = isDashed ? [width * UNITS_PER_POINT, 2 * width * UNITS_PER_POINT] : undefined;
  return (
    <>
      {casingWidth > 0 && <RoundStroke d={pathData} color={COLORS.surface} width={width + 2 * casingWidth} />}
      <RoundStroke d={pathData} color={color} width={width} strokeDasharray={dashLengths} testID={testID} />
    </>
  );
}

/** Draws a circle at each of `points` as the round cap of a short stroke, so any number costs two native views. */
export function MapMarkers({ points, radius, color, borderColor, borderWidth = 0, testID }) {
  const pathData = points.map((point) => `M${formatPoint(point)}h1`).join("");
  return (
    <>
      {borderWidth > 0 && <RoundStroke d={pathData} color={borderColor} width={2 * radius} />}
      <RoundStroke d={pathData} color={color} width={2 * (radius - borderWidth)} testID={testID} />
    </>
  );
}

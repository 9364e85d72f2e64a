/** A decorative Ionicons glyph. Screen readers skip it; the control around it carries the label. */
import Ionicons from "@expo/vector-icons/Ionicons";
import { COLORS } from "../theme/colors.js";

export const MODE_ICONS = { bus: "bus", rail: "train" };

export function Icon({ name, size = 20, color = COLORS.textSubtle }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

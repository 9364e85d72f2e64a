/** Explains the mark of approximate times. It renders nothing unless one of `times` has `isApproximate`. */
import { useLocale } from "../hooks/useLocale.js";
import { Note } from "./Note.js";

export function ApproximateNote({ times, style }) {
  const { t } = useLocale();
  if (!times.some((time) => time?.isApproximate)) return null;
  return <Note tone="neutral" message={t("common.approximateNote")} style={style} />;
}

/** What the import of the current schedule skipped, in plain words. */
import { useLocale } from "../../hooks/useLocale.js";
import { groupByKey } from "../../utils/collections.js";
import { Note } from "../Note.js";

export function ImportWarnings({ warnings }) {
  const { t } = useLocale();
  if (warnings.length === 0) return null;
  // The importer counts each file separately.
  const sentences = [...groupByKey(warnings, ({ code }) => code)].map(([code, group]) =>
    t(`sync.warnings.${code}`, { count: group.reduce((sum, { count }) => sum + count, 0) }),
  );
  return <Note tone="neutral" message={sentences.join("\n")} />;
}

/** Explains a failure of `getCurrentPosition`, with Retry and, for a permission, the link to Settings. */
import { useAdapters } from "../hooks/useAppContext.js";
import { useLocale } from "../hooks/useLocale.js";
import { formatError } from "../i18n/valueFormats.js";
import { Button } from "./Button.js";
import { Note } from "./Note.js";

const PERMISSION_ERROR_CODES = ["LOCATION_DENIED", "LOCATION_APPROXIMATE"];

export function LocationErrorNote({ error, onRetry }) {
  const { t } = useLocale();
  const { linking } = useAdapters();
  return (
    <Note tone="warning" icon="location-outline" message={formatError(t, error)}>
      {PERMISSION_ERROR_CODES.includes(error.code) && (
        <Button
          variant="outlined"
          role="link"
          label={t("common.openSettings")}
          onPress={() => linking.openSettings()}
        />
      )}
      <Button variant="outlined" icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />
    </Note>
  );
}

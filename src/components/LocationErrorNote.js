/** Explains a failure of `getCurrentPosition`, with Retry and, for a permission, the link to Settings. */
import { useLocale } from "../hooks/useLocale.js";
import { formatError } from "../i18n/valueFormats.js";
import { Button } from "./Button.js";
import { Note } from "./Note.js";
import { OpenSettingsButton } from "./OpenSettingsButton.js";

const PERMISSION_ERROR_CODES = ["LOCATION_DENIED", "LOCATION_APPROXIMATE"];

export function LocationErrorNote({ error, onRetry }) {
  const { t } = useLocale();
  return (
    <Note tone="warning" icon="location-outline" message={formatError(t, error)}>
      {PERMISSION_ERROR_CODES.includes(error.code) && <OpenSettingsButton />}
      <Button variant="outlined" icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />
    </Note>
  );
}

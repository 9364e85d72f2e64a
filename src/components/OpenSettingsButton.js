/** The link to the app's page in the phone's settings, where a rider grants a permission. */
import { useAdapters } from "../hooks/useAppContext.js";
import { useLocale } from "../hooks/useLocale.js";
import { Button } from "./Button.js";

export function OpenSettingsButton() {
  const { t } = useLocale();
  const { linking } = useAdapters();
  return (
    <Button
      variant="outlined"
      role="link"
      label={t("common.openSettings")}
      onPress={() => linking.openSettings()}
    />
  );
}

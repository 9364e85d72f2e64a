/** Asks for a feed's HTTPS URL. The caller holds `text`, so that it outlives the dialog. */
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { parseFeedUrl } from "../../services/addedSystems.js";
import { Dialog } from "../Dialog.js";
import { TextField } from "../TextField.js";

export function FeedUrlDialog({ text, onChangeText, onSubmit, onCancel }) {
  const { t } = useLocale();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const feedUrl = parseFeedUrl(text);

  function submitUrl() {
    setWasSubmitted(true);
    if (feedUrl) onSubmit(feedUrl);
  }

  return (
    <Dialog
      title={t("systems.addFromUrl")}
      message={t("systems.urlMessage")}
      confirmLabel={t("systems.add")}
      onConfirm={submitUrl}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        label={t("systems.urlLabel")}
        placeholder={t("systems.urlPlaceholder")}
        value={text}
        error={wasSubmitted && !feedUrl ? t("systems.invalidUrl") : null}
        onChangeText={onChangeText}
        onSubmitEditing={submitUrl}
      />
    </Dialog>
  );
}

/** Asks for a favorite's label. It is open while mounted. */
import { useState } from "react";
import { useFavoriteDescription } from "../../hooks/favorites/useFavoriteDescription.js";
import { useLocale } from "../../hooks/useLocale.js";
import { Dialog } from "../Dialog.js";
import { TextField } from "../TextField.js";

const MAX_LABEL_LENGTH = 60;

/** `onSave(favorite, label)` resolves to whether the label was saved. After a failure the typed text stays. */
export function RenameDialog({ favorite, onSave, onClose }) {
  const { t } = useLocale();
  const { defaultName } = useFavoriteDescription(favorite);
  const [label, setLabel] = useState(favorite.label);
  const [hasFailed, setHasFailed] = useState(false);

  async function saveLabel() {
    if (await onSave(favorite, label)) onClose();
    else setHasFailed(true);
  }

  return (
    <Dialog
      title={t("favorites.renameTitle")}
      message={t("favorites.renameHint", { name: defaultName })}
      confirmLabel={t("favorites.save")}
      onConfirm={saveLabel}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("favorites.name")}
        value={label}
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
        error={hasFailed && t("common.saveFailed")}
        onChangeText={setLabel}
        onSubmitEditing={saveLabel}
      />
    </Dialog>
  );
}

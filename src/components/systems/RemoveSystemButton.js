/** Removes an installed system after a confirmation. */
import { useState } from "react";
import { useSystemRemoval } from "../../hooks/systems/useSystemRemoval.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { COLORS } from "../../theme/colors.js";
import { Dialog } from "../Dialog.js";
import { IconButton } from "../IconButton.js";

export function RemoveSystemButton({ system: { id, name }, ...buttonProps }) {
  const { t } = useLocale();
  const removeSystem = useSystemRemoval();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval() {
    setIsConfirming(false);
    removeSystem(id);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        size={20}
        color={COLORS.textSubtle}
        label={t("systems.removeSystem", { name: formatCatalogName(t, name) })}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t("systems.removeTitle", { name: formatCatalogName(t, name) })}
          message={t("systems.removeMessage")}
          confirmLabel={t("systems.remove")}
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

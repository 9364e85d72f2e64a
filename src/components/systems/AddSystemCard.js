/** Adds an agency that is not in the catalog, from a URL or a file. */
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { ACCENTS } from "../../theme/colors.js";
import { RowCard } from "../Card.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { FeedUrlDialog } from "./FeedUrlDialog.js";
import { hasInstallStatus, InstallStatus } from "./InstallStatus.js";

function SourceRow({ icon, title, ...rowProps }) {
  return (
    <ListRow
      leading={<IconSquare icon={icon} color={ACCENTS.slate} />}
      title={title}
      aria-label={title}
      {...rowProps}
    />
  );
}

/** `install` is the picker's one progress task. Its input has no `id` when it adds a system. */
export function AddSystemCard({ install }) {
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [urlText, setUrlText] = useState("");

  function addFromUrl(feedUrl) {
    setIsDialogOpen(false);
    install.start({ feedUrl });
  }

  return (
    <>
      <RowCard>
        {hasInstallStatus(install) && !install.input.id && <InstallStatus install={install} />}
        <SourceRow
          icon="link"
          title={t("systems.addFromUrl")}
          subtitle={t("systems.urlHint")}
          disabled={install.isBusy}
          onPress={() => setIsDialogOpen(true)}
        />
        <SourceRow
          icon="document"
          title={t("systems.addFromFile")}
          subtitle={t("systems.fileHint")}
          disabled={install.isBusy}
          onPress={() => install.start({ feedUrl: "" })}
        />
      </RowCard>
      {isDialogOpen && (
        <FeedUrlDialog
          text={urlText}
          onChangeText={setUrlText}
          onSubmit={addFromUrl}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

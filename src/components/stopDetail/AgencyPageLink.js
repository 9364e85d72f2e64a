/** Opens the feed's `stop_url` in the system browser. */
import { useLocale } from "../../hooks/useLocale.js";
import { useOpenUrl } from "../../hooks/useOpenUrl.js";
import { ACCENTS } from "../../theme/colors.js";
import { isWebUrl } from "../../utils/urls.js";
import { RowCard } from "../Card.js";
import { Icon } from "../Icon.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";

export function AgencyPageLink({ url }) {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  if (!isWebUrl(url)) return null;
  return (
    <RowCard>
      <ListRow
        role="link"
        leading={<IconSquare icon="radio" color={ACCENTS.teal} />}
        title={t("stopDetail.agencyPage")}
        subtitle={t("stopDetail.agencyPageHint")}
        trailing={<Icon name="open-outline" size={18} />}
        onPress={() => openUrl(url)}
      />
    </RowCard>
  );
}

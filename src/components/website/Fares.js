/** The feed's fare page, after a choice of agency where the feed has several. */
import { router } from "expo-router";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatList } from "../../i18n/valueFormats.js";
import { listFarePages } from "../../schedule/farePages.js";
import { ACCENTS } from "../../theme/colors.js";
import { getWebsitePath } from "../../utils/advisoryPaths.js";
import { getWebHost } from "../../utils/webNavigation.js";
import { RowCard } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { OfflineNote } from "../Note.js";
import { Screen, ScreenScroll } from "../Screen.js";
import { WebPage } from "./WebPage.js";
import { WebsiteButton } from "./WebsiteButton.js";

/** `fareIndex` is the index of the chosen fare page, or null. */
export function Fares({ fareIndex }) {
  const { t } = useLocale();
  const farePages = listFarePages(useSchedule());
  const selectedPage = farePages[farePages.length === 1 ? 0 : fareIndex];
  if (selectedPage) return <WebPage title={t("more.fares")} url={selectedPage.url} />;
  return (
    <Screen title={t("more.fares")}>
      <ScreenScroll>
        <OfflineNote message={t("website.offline")} />
        {farePages.length === 0 && (
          <EmptyState icon="card" title={t("website.noFaresTitle")} message={t("website.noFares")}>
            <WebsiteButton />
          </EmptyState>
        )}
        <RowCard>
          {farePages.map(({ url, agencyNames }, index) => (
            <ListRow
              key={url}
              leading={<IconSquare icon="card" color={ACCENTS.green} />}
              title={formatList(t, agencyNames)}
              subtitle={getWebHost(url)}
              onPress={() => router.push(getWebsitePath({ page: "fares", fareIndex: index }))}
            />
          ))}
        </RowCard>
      </ScreenScroll>
    </Screen>
  );
}

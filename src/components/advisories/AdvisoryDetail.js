/** The full text of one advisory, with the stops that it names. */
import { router } from "expo-router";
import { listAdvisorySubjects } from "../../advisories/advisoryMatching.js";
import { NOTE_REFRESH_INTERVAL_MS } from "../../config/advisories.js";
import { useAdvisories } from "../../hooks/advisories/useAdvisories.js";
import { useAdvisoryText } from "../../hooks/advisories/useAdvisoryText.js";
import { useIsConnected } from "../../hooks/useIsConnected.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { getWebsitePath } from "../../utils/advisoryPaths.js";
import { formatName } from "../../utils/displayNames.js";
import { getStopPath } from "../../utils/routerPaths.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card, RowCard } from "../Card.js";
import { ListRow } from "../ListRow.js";
import { Note } from "../Note.js";
import { NotFoundScreen } from "../NotFoundScreen.js";
import { Screen, ScreenScroll } from "../Screen.js";
import { SectionHeading } from "../SectionHeading.js";
import { AdvisoryDate, AdvisoryLines } from "./AdvisoryFacts.js";
import { FetchTimeNote } from "./SourceNotes.js";

function AdvisoryCard({ advisory }) {
  const { title, body, ...dateTexts } = useAdvisoryText(advisory);
  return (
    <Card>
      <AdvisoryDate {...dateTexts} />
      <AppText variant="heading" role="heading" selectable>
        {title}
      </AppText>
      <AdvisoryLines advisory={advisory} />
      {body !== "" && <AppText selectable>{body}</AppText>}
    </Card>
  );
}

function MentionedStops({ advisory }) {
  const { t } = useLocale();
  const { stops } = listAdvisorySubjects(useSchedule(), advisory);
  if (stops.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("advisories.stopsMentioned")} />
      <RowCard>
        {stops.map(({ id, code, name }) => (
          <ListRow
            key={id}
            title={formatName(name)}
            subtitle={code && t("stops.code", { code })}
            onPress={() => router.push(getStopPath({ stopId: id }))}
          />
        ))}
      </RowCard>
    </>
  );
}

export function AdvisoryDetail({ advisoryId }) {
  const { t } = useLocale();
  const isConnected = useIsConnected();
  const { advisories, sources, isRefreshing, startRefresh } = useAdvisories(NOTE_REFRESH_INTERVAL_MS);
  const advisory = advisories.find(({ id }) => id === advisoryId);
  if (!advisory) {
    return (
      <NotFoundScreen
        title={t("advisories.notFoundTitle")}
        message={t("advisories.notFound")}
        actionLabel={t("advisories.showAll")}
        actionPath="/advisories"
      />
    );
  }

  const { fetchedAt, url } = advisory;
  const source = sources.find(({ snapshot }) => snapshot?.advisories.includes(advisory));
  const isCurrent = isConnected && !source.error && fetchedAt === source.snapshot.fetchedAt;
  return (
    <Screen title={t("advisories.detailTitle")}>
      <ScreenScroll>
        {!isCurrent && fetchedAt !== null && <FetchTimeNote fetchedAt={fetchedAt} />}
        <AdvisoryCard advisory={advisory} />
        {fetchedAt === null && (
          <Note tone="warning" message={t("advisories.bodyMissing")}>
            <Button
              variant="outlined"
              label={t("common.retry")}
              disabled={!isConnected || isRefreshing}
              onPress={startRefresh}
            />
          </Note>
        )}
        <MentionedStops advisory={advisory} />
        {url !== "" && (
          <Button
            icon="globe-outline"
            label={t("advisories.openPage")}
            onPress={() => router.push(getWebsitePath({ advisoryId }))}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

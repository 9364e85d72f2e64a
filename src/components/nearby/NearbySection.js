/** Restaurants and attractions near a stop. Its state is local, so a reply renders nothing else on the screen. */
import { useNearbyPlaces } from "../../hooks/stops/useNearbyPlaces.js";
import { useAdapters } from "../../hooks/useAppContext.js";
import { useIsConnected } from "../../hooks/useIsConnected.js";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { RowCard } from "../Card.js";
import { Note, OfflineNote } from "../Note.js";
import { SectionHeading } from "../SectionHeading.js";
import { Skeleton } from "../Skeleton.js";
import { PlaceRow } from "./PlaceRow.js";
import { YelpSearchCard } from "./YelpSearchCard.js";

function PlaceList({ position }) {
  const { t } = useLocale();
  const { data: places, error, refetch } = useNearbyPlaces(position);
  if (error) {
    return (
      <Note tone="warning" icon="cloud-offline-outline" message={t("nearby.needsConnection")}>
        <Button variant="outlined" label={t("common.retry")} onPress={() => refetch()} />
      </Note>
    );
  }
  if (!places) return <Skeleton rowCount={3} />;
  if (places.length === 0) return <YelpSearchCard position={position} message={t("nearby.empty")} />;
  return (
    <>
      <RowCard>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
      </RowCard>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {t("nearby.credit")}
      </AppText>
    </>
  );
}

/** `position` is the stop's, never the rider's. */
export function NearbySection({ position }) {
  const { t } = useLocale();
  const isConnected = useIsConnected();
  const hasApiKey = useAdapters().places.apiKey !== "";
  return (
    <>
      <SectionHeading title={t("nearby.title")} />
      <OfflineNote message={t("nearby.needsConnection")} />
      {isConnected && hasApiKey && <PlaceList position={position} />}
      {isConnected && !hasApiKey && <YelpSearchCard position={position} message={t("nearby.searchHint")} />}
    </>
  );
}

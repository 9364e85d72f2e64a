/** The screen that chooses From or To: the current location, a landmark or a stop. */
import { router } from "expo-router";
import { memo, useDeferredValue, useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { ACCENTS } from "../../theme/colors.js";
import { getPlannerPath } from "../../utils/plannerPaths.js";
import { RowCard } from "../Card.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { Screen, ScreenControls } from "../Screen.js";
import { SearchField } from "../SearchField.js";
import { StopSearchList } from "../stops/StopSearchList.js";

const EndpointList = memo(function EndpointList({ field, modes, searchText }) {
  const { t } = useLocale();
  const chooseEndpoint = (endpoint) => router.dismissTo(getPlannerPath({ [field]: endpoint }));
  const currentLocationCard = (
    <RowCard>
      <ListRow
        leading={<IconSquare icon="locate" color={ACCENTS.violet} />}
        title={t("planner.myLocation")}
        aria-label={t("planner.myLocation")}
        onPress={() => chooseEndpoint({ type: "currentLocation" })}
      />
    </RowCard>
  );
  return (
    <StopSearchList
      searchText={searchText}
      modes={modes}
      hasLandmarkSection
      header={searchText.trim() === "" ? currentLocationCard : null}
      onSelectStop={(stop) => chooseEndpoint({ type: "stop", stopId: stop.id })}
      onSelectLandmark={({ landmark }) => chooseEndpoint({ type: "landmark", landmarkId: landmark.id })}
    />
  );
});

export function EndpointPicker({ field, modes }) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  return (
    <Screen title={t(`planner.${field}.prompt`)}>
      <ScreenControls>
        <SearchField autoFocus label={t("planner.search")} value={searchText} onChangeText={setSearchText} />
      </ScreenControls>
      <EndpointList field={field} modes={modes} searchText={deferredSearchText} />
    </Screen>
  );
}

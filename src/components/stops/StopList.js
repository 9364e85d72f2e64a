/** The Stops tab's list. A landmark opens the stop that serves it. */
import { memo, useMemo } from "react";
import { useMode } from "../../hooks/useMode.js";
import { openStop } from "../navigation.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { StopSearchList } from "./StopSearchList.js";

export const StopList = memo(function StopList({ searchText }) {
  const mode = useMode();
  const modes = useMemo(() => [mode], [mode]);
  return (
    <StopSearchList
      searchText={searchText}
      modes={modes}
      header={searchText.trim() === "" ? <ExpiryNote /> : null}
      onSelectStop={openStop}
      onSelectLandmark={({ stop }) => openStop(stop, mode)}
    />
  );
});

/** The Stops tab: a search box above the list of stops. */
import { useDeferredValue, useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { ModeSwitch } from "../ModeSwitch.js";
import { Screen, ScreenControls } from "../Screen.js";
import { SearchField } from "../SearchField.js";
import { StopList } from "./StopList.js";

export function StopBrowser() {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  return (
    <Screen kind="tab" title={t("stops.title")} action={<ModeSwitch />}>
      <ScreenControls>
        <SearchField label={t("stops.search")} value={searchText} onChangeText={setSearchText} />
      </ScreenControls>
      <StopList searchText={deferredSearchText} />
    </Screen>
  );
}

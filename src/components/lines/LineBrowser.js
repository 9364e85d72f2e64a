/** The Lines tab: a search box above the lines of the current mode. */
import { useDeferredValue, useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { ModeSwitch } from "../ModeSwitch.js";
import { Screen, ScreenControls } from "../Screen.js";
import { SearchField } from "../SearchField.js";
import { LineList } from "./LineList.js";

function LineSearch() {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  return (
    <>
      <ScreenControls>
        <SearchField label={t("lines.search")} value={searchText} onChangeText={setSearchText} />
      </ScreenControls>
      <LineList searchText={deferredSearchText} />
    </>
  );
}

export function LineBrowser() {
  const { t } = useLocale();
  return (
    <Screen kind="tab" title={t("lines.title")} action={<ModeSwitch />}>
      <LineSearch />
    </Screen>
  );
}

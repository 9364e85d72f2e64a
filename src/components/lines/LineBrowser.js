/** The Lines tab: a search box above the lines of the current mode. */
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { ModeSwitch } from "../ModeSwitch.js";
import { Screen, ScreenControls } from "../Screen.js";
import { SearchField } from "../SearchField.js";
import { LineList } from "./LineList.js";

export function LineBrowser() {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState("");
  return (
    <Screen kind="tab" title={t("lines.title")} action={<ModeSwitch />}>
      <ScreenControls>
        <SearchField label={t("lines.search")} value={searchText} onChangeText={setSearchText} />
      </ScreenControls>
      <LineList searchText={searchText} />
    </Screen>
  );
}

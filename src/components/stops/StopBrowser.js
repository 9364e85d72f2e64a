/** The Stops tab: a search box and the Nearest button, above the list of stops or the nearest ones. */
import { memo, useCallback, useDeferredValue, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useLocationRequest } from "../../hooks/stops/useLocationRequest.js";
import { useLocale } from "../../hooks/useLocale.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";
import { ModeSwitch } from "../ModeSwitch.js";
import { NearestPanel } from "../nearest/NearestPanel.js";
import { Screen, ScreenControls } from "../Screen.js";
import { SearchField } from "../SearchField.js";
import { StoreRecoveryNote } from "../shell/StoreRecovery.js";
import { WrapRow } from "../WrapRow.js";
import { StopList } from "./StopList.js";

const NearestButton = memo(function NearestButton({ onPress }) {
  const { t } = useLocale();
  return (
    <Button
      variant="primary"
      icon="locate"
      label={t("nearest.button")}
      onPress={onPress}
      style={styles.button}
    />
  );
});

function StopSearch() {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const { request, startRequest, clearRequest } = useLocationRequest();

  const changeSearchText = useCallback(
    (text) => {
      clearRequest();
      setSearchText(text);
    },
    [clearRequest],
  );

  const showNearest = useCallback(() => {
    Keyboard.dismiss();
    setSearchText("");
    startRequest();
  }, [startRequest]);

  return (
    <>
      <ScreenControls>
        <WrapRow gap={SPACING.sm}>
          <SearchField
            label={t("stops.search")}
            value={searchText}
            onChangeText={changeSearchText}
            style={styles.searchField}
          />
          <NearestButton onPress={showNearest} />
        </WrapRow>
        {!request && searchText === "" && <StoreRecoveryNote storeName="recentStops" />}
      </ScreenControls>
      {request ? (
        <NearestPanel request={request} onRefresh={startRequest} onClose={clearRequest} />
      ) : (
        <StopList searchText={deferredSearchText} />
      )}
    </>
  );
}

export function StopBrowser() {
  const { t } = useLocale();
  return (
    <Screen kind="tab" title={t("stops.title")} action={<ModeSwitch />}>
      <StopSearch />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The field takes the spare width of a shared row. The button fills a row of its own after a wrap.
  searchField: { flexGrow: 1000, flexBasis: 220 },
  button: { flexGrow: 1 },
});

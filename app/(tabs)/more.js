/** The More tab. It reads only stored records, so it also works when the schedule is unreadable. */
import { Redirect } from "expo-router";
import { MoreMenu } from "../../src/components/more/MoreMenu.js";
import { Screen, ScreenScroll } from "../../src/components/Screen.js";
import { useLocale } from "../../src/hooks/useLocale.js";
import { useActiveSystem } from "../../src/hooks/useSystems.js";

export default function MoreScreen() {
  const { t } = useLocale();
  const system = useActiveSystem();
  if (!system) return <Redirect href="/systems" />;
  return (
    <Screen kind="tab" title={t("more.title")}>
      <ScreenScroll>
        <MoreMenu />
      </ScreenScroll>
    </Screen>
  );
}

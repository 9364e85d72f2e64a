/** The bottom tabs. */
import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "../../src/components/shell/TabBar.js";
import { useLocale } from "../../src/hooks/useLocale.js";

const TAB_ICONS = { stops: "location" };
const SCREEN_OPTIONS = { headerShown: false };

export default function TabsLayout() {
  const { t } = useLocale();
  return (
    <Tabs backBehavior="history" screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_ICONS).map(([name, iconName]) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(`shell.tabs.${name}`), iconName }} />
      ))}
    </Tabs>
  );
}

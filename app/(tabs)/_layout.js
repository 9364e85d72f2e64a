/** The bottom tabs. */
import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "../../src/components/shell/TabBar.js";

const SCREEN_OPTIONS = { headerShown: false };

export default function TabsLayout() {
  return (
    <Tabs backBehavior="history" screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />} />
  );
}

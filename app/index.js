/** The start route: Stops, or the system picker on the first run. */
import { Redirect } from "expo-router";
import { useActiveInstalledSystem } from "../src/hooks/useSystems.js";

export default function StartScreen() {
  return <Redirect href={useActiveInstalledSystem() ? "/stops" : "/systems"} />;
}

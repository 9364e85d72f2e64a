/** Start-up: loads the stores and the fonts behind the splash screen. */
import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { startApp } from "../services/startup.service.js";
import { FONT_FILES } from "../theme/fonts.js";
import { useAppContext } from "./useAppContext.js";

/** Returns whether start-up has ended. A font that fails to load does not stop the app. */
export function useStartup() {
  const context = useAppContext();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { isPending } = useQuery({
    queryKey: ["startup"],
    queryFn: () => startApp(context).then(() => true),
    staleTime: "static",
  });
  const isSettled = !isPending && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return isSettled;
}

/** The router actions that several screens share. */
import { router } from "expo-router";
import { getStopPath } from "../utils/routerPaths.js";

export function openStop(stop, mode) {
  router.push(getStopPath({ stopId: stop.id, mode }));
}

export function openMoreTab() {
  if (router.canDismiss()) router.dismissTo("/more");
  else router.navigate("/more");
}

/** Installing a system from the picker. */
import { router } from "expo-router";
import { useEffect } from "react";
import { installSystem } from "../services/install.service.js";
import { useAppContext } from "./useAppContext.js";
import { useProgressTask } from "./useProgressTask.js";

/** How long the full progress bar stays visible. */
const COMPLETION_DELAY_MS = 500;

/** Returns a progress task whose input is a catalog entry. On success it opens the Stops tab. */
export function useSystemInstall() {
  const context = useAppContext();
  const task = useProgressTask((system, options) => installSystem(context, system, options));

  useEffect(() => {
    if (!task.isSuccess) return undefined;
    const timer = setTimeout(() => router.dismissTo("/stops"), COMPLETION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [task.isSuccess]);

  return task;
}

/** Leaving the system picker once an install has succeeded. */
import { router } from "expo-router";
import { useEffect } from "react";

/** How long the full progress bar stays visible. */
const COMPLETION_DELAY_MS = 500;

export function useOpenStopsAfterInstall({ isSuccess }) {
  useEffect(() => {
    if (!isSuccess) return undefined;
    const timer = setTimeout(() => router.dismissTo("/stops"), COMPLETION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSuccess]);
}

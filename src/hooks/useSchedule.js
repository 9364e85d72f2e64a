/** The active system's schedule. */
import { useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";
import { getSchedulePath, readScheduleFile } from "../services/scheduleFile.service.js";
import { useAppContext } from "./useAppContext.js";

/** Provided by `ScheduleGate`. */
export const OpenScheduleContext = createContext(null);

/** Returns `{ systemId, fileName, schedule }`. The three always belong together, also during a sync. */
export function useOpenSchedule() {
  return use(OpenScheduleContext);
}

export function useSchedule() {
  return useOpenSchedule().schedule;
}

/** Loads the current schedule of `installedSystem`. While a new file loads, the system's old one answers. */
export function useScheduleQuery({ systemId, current: { fileName } }) {
  const context = useAppContext();
  return useQuery({
    queryKey: ["schedule", systemId, fileName],
    queryFn: async () => ({
      systemId,
      fileName,
      schedule: await readScheduleFile(context, getSchedulePath(fileName)),
    }),
    placeholderData: (previous) => (previous?.systemId === systemId ? previous : undefined),
    staleTime: Infinity,
  });
}

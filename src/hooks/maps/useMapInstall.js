/** The download and render of one system map. */
import { useState } from "react";
import { installMap } from "../../services/mapInstall.service.js";
import { useAppContext } from "../useAppContext.js";
import { useProgressTask } from "../useProgressTask.js";

/** Returns a progress task with `rendererChannel`, which is not null while a renderer view must be mounted. */
export function useMapInstall(systemId, asset) {
  const context = useAppContext();
  const [rendererChannel, setRendererChannel] = useState(null);
  const task = useProgressTask((_input, options) =>
    installMap(context, { ...options, systemId, asset, onChannelChange: setRendererChannel }),
  );
  return { ...task, rendererChannel };
}

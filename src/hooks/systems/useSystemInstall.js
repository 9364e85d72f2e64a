/** Installing a system, or installing it again. */
import { installFromFile, installFromUrl, installSystem } from "../../services/install.service.js";
import { useAppContext } from "../useAppContext.js";
import { useProgressTask } from "../useProgressTask.js";

async function runInstall(context, { id, feedUrl }, options) {
  if (feedUrl)
    return id ? installSystem(context, { id, feedUrl }, options) : installFromUrl(context, feedUrl, options);
  const pickedFile = await context.adapters.documentPicker.pickZipFile();
  return pickedFile && installFromFile(context, pickedFile, options);
}

/**
 * Returns a progress task whose input is a system, or `{ feedUrl }` for a new one. With an empty `feedUrl` the rider
 * picks a file; closing the picker is neither a success nor an error.
 */
export function useSystemInstall() {
  const context = useAppContext();
  const task = useProgressTask((input, options) => runInstall(context, input, options));
  const isSuccess = task.isSuccess && task.result !== null;
  return { ...task, isSuccess, isBusy: task.isRunning || isSuccess };
}

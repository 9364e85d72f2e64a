/** Removes an installed system. */
import { deleteSystemRecords } from "../store/systems.store.js";
import { deleteSystemAdvisories } from "./advisory.service.js";
import { commitSystems } from "./scheduleSwap.service.js";
import { deleteSystemMaps } from "./systemMaps.service.js";
import { cancelSystemOperations, runSystemOperation } from "./systemOperations.js";

/** Cancels the system's sync, then deletes its schedules, maps and advisories. Its favorites stay. */
export function removeSystem(context, systemId) {
  cancelSystemOperations(context, systemId);
  return runSystemOperation(context, systemId, {}, async () => {
    // The record goes last, so that after a failure or a kill the rider can remove the system again.
    await deleteSystemMaps(context, systemId);
    await deleteSystemAdvisories(context, systemId);
    await context.swapQueue.runTask(() =>
      commitSystems(context, (state) => deleteSystemRecords(state, systemId)),
    );
  });
}

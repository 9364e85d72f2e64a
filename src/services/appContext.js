/** The state of one running app. Every service takes it as its first argument. */
import { createStores } from "../store/createStores.js";
import { createTaskQueue } from "../utils/taskQueue.js";

export function createAppContext(adapters) {
  return {
    adapters,
    stores: createStores(adapters.storage),
    databaseQueue: createTaskQueue(),
    /** Serializes the steps that read a system's schedule records and then replace them. */
    swapQueue: createTaskQueue(),
    /** The installs, checks and syncs in progress, by system id. See systemOperations.js. */
    systemOperations: new Map(),
  };
}

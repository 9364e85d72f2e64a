/** Keeps the advisory cache of each system. Every source succeeds or fails independently. */
import { isAdvisoryExpired } from "../advisories/advisoryPeriods.js";
import { limitAdvisories } from "../advisories/advisoryRecords.js";
import { findSnapshot } from "../store/advisories.store.js";
import { findInstalledSystem } from "../store/systems.store.js";
import { fetchSourceAdvisories } from "./advisoryFetch.service.js";
import { convertToStorageError } from "./storageErrors.js";

async function updateSnapshots(context, getSnapshots) {
  try {
    await context.stores.advisories.update((state) => ({ snapshots: getSnapshots(state) }));
  } catch (error) {
    throw convertToStorageError(error);
  }
}

async function refreshSource(context, systemId, source) {
  const { adapters, stores } = context;
  const { format } = source;
  const fetchedAt = adapters.clock.getNow();
  const cachedAdvisories = findSnapshot(stores.advisories.getState(), systemId, format)?.advisories ?? [];
  const advisories = await fetchSourceAdvisories(context, source, { fetchedAt, cachedAdvisories });
  const unexpiredAdvisories = advisories.filter((advisory) => !isAdvisoryExpired(advisory, fetchedAt));
  const snapshot = { systemId, format, fetchedAt, ...limitAdvisories(unexpiredAdvisories) };

  await updateSnapshots(context, (state) => {
    const replacedSnapshot = findSnapshot(state, systemId, format);
    // The rider may have removed the system during the request.
    return [...state.snapshots, snapshot].filter(
      (item) => item !== replacedSnapshot && findInstalledSystem(stores.systems.getState(), item.systemId),
    );
  });
}

/** Refreshes every source of `system`, and resolves to the errors by source format. A failed source keeps its cache. */
export async function refreshAdvisories(context, system) {
  const errorsByFormat = {};
  await Promise.all(
    system.advisorySources.map((source) =>
      refreshSource(context, system.id, source).catch((error) => {
        errorsByFormat[source.format] = error;
      }),
    ),
  );
  return errorsByFormat;
}

export async function deleteSystemAdvisories(context, systemId) {
  const isRetained = (snapshot) => snapshot.systemId !== systemId;
  if (context.stores.advisories.getState().snapshots.every(isRetained)) return;
  await updateSnapshots(context, ({ snapshots }) => snapshots.filter(isRetained));
}

/** Runs a workflow once for each of its operations and each fault kind, and checks the state after a restart. */
import {
  getSchedulePath,
  readScheduleFile,
  readScheduleShapes,
} from "../../../src/services/scheduleFile.service.js";
import { getMapPaths } from "../../../src/services/systemMaps.service.js";
import { listScheduleFileNames } from "../../../src/store/systems.store.js";
import { listDepartureTimes } from "../../support/syncFixtures.js";
import { startContext } from "../../support/testSystem.js";
import { listFilePaths } from "../../support/testAdapters.js";
import { cloneAdapters, FAULT_KINDS, injectFault } from "./faultInjection.js";

/** Reads every row of the file, which verifies every checksum, and returns the feed's version. */
async function readFeedVersion(context, fileName) {
  const { feed, trips } = await readScheduleFile(context, getSchedulePath(fileName));
  await readScheduleShapes(context, getSchedulePath(fileName), [...trips.shapeIndexes]);
  return feed.version;
}

async function describeMap({ adapters }, { id, pages }) {
  const paths = await listFilePaths(adapters.fileSystem, getMapPaths(id).directory);
  return { isRendered: pages !== null, fileNames: paths.map((path) => path.split("/").at(-1)) };
}

/** Returns `{ versions, departures, maps }`: every recorded schedule, the active one's answer and every map. */
async function readState(context) {
  const fileNames = listScheduleFileNames(context.stores.systems.getState());
  return {
    versions: await Promise.all(fileNames.map((fileName) => readFeedVersion(context, fileName))),
    departures: fileNames.length > 0 ? await listDepartureTimes(context) : [],
    maps: await Promise.all(context.stores.maps.getState().maps.map((map) => describeMap(context, map))),
  };
}

/** Returns the entries that no record names, which include SQLite journals and empty map directories. */
async function listOrphanPaths({ adapters: { fileSystem }, stores }) {
  const recordedPaths = [
    ...listScheduleFileNames(stores.systems.getState()).map(getSchedulePath),
    ...stores.maps.getState().maps.map(({ id }) => getMapPaths(id).directory),
  ];
  const paths = [];
  for (const directory of await fileSystem.listNames("")) {
    paths.push(...(await fileSystem.listNames(directory)).map((name) => `${directory}/${name}`));
  }
  return paths.filter((path) => !recordedPaths.includes(path));
}

/** Starts a process over a copy of the fixture and runs the workflow. Without `runWorkflow`, start-up is the workflow. */
async function runProcess({ context: fixtureContext, runWorkflow }, fault) {
  const adapters = cloneAdapters(fixtureContext.adapters);
  const { adapters: faultyAdapters, operationNames, openHandles, killed } = injectFault(adapters, fault);
  const run = { operationNames, firstIndex: 0, isSuccess: false };

  async function startAndRunWorkflow() {
    run.context = await startContext(faultyAdapters);
    if (!runWorkflow) return;
    run.firstIndex = operationNames.length;
    await runWorkflow(run.context).then(
      () => (run.isSuccess = true),
      (error) => (run.error = error),
    );
  }

  await Promise.race([startAndRunWorkflow(), killed]);
  const restartAdapters = fault?.kind.isKill ? cloneAdapters(adapters) : adapters;
  for (const handle of openHandles) await handle.close();
  return { ...run, restartedContext: await startContext(restartAdapters) };
}

async function checkFaultPoint(fixture, fault, states) {
  const { context, restartedContext, isSuccess, error } = await runProcess(fixture, fault);
  const state = await readState(restartedContext);

  expect(isSuccess ? states.slice(-1) : states).toContainEqual(state);
  expect(await listOrphanPaths(restartedContext)).toEqual([]);
  expect(restartedContext.stores.favorites.getState()).toEqual(fixture.context.stores.favorites.getState());
  if (error) expect(error.name).toBe("AppError");
  if (fault.kind.isPermanent || !fixture.runWorkflow) return;
  // A process that outlives the fault shows what the restart shows.
  expect(await readState(context)).toEqual(state);
}

/**
 * Defines one test for each fault kind. `createFixture` resolves to `{ context, runWorkflow(context) }`. `states` are
 * the permitted results of `readState`, with that of a success last.
 * With LOG_FAULT_POINTS set, each test prints its number of fault points.
 */
export function testEveryFaultPoint({ createFixture, states }) {
  test.each(FAULT_KINDS)("loses nothing when any operation meets $name", async (kind) => {
    const fixture = await createFixture();
    const { operationNames, firstIndex, restartedContext } = await runProcess(fixture);
    expect(operationNames.slice(firstIndex)).toContain("storage.setItem");
    expect(await readState(restartedContext)).toEqual(states.at(-1));
    expect(restartedContext.stores.favorites.getState().favorites).toHaveLength(3);

    for (let faultIndex = firstIndex; faultIndex < operationNames.length; faultIndex++) {
      await checkFaultPoint(fixture, { faultIndex, kind }, states).catch((cause) => {
        throw new Error(`faultIndex ${faultIndex}, ${operationNames[faultIndex]}: ${cause.message}`, {
          cause,
        });
      });
    }
    if (process.env.LOG_FAULT_POINTS) {
      process.stdout.write(`${operationNames.length - firstIndex} ${expect.getState().currentTestName}\n`);
    }
  });
}

/** Releases the resources of a test, such as servers and temporary directories, when the test ends. */
const cleanups = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
}

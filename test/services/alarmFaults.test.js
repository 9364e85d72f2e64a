/** Fails each adapter call of set, replace and cancel in turn, then restarts and reconciles. */
import { cancelAlarm, reconcileAlarm } from "../../src/services/alarm.service.js";
import {
  collectDeliveryTimes,
  getStoredAlarm,
  setAlarmForArrival,
  startAlarmContext,
} from "../support/alarmContext.js";
import { parseLocalTime } from "../support/feedBuilder.js";

const OLD_FIRE_TIMES = [parseLocalTime("07:15")];
const NEW_FIRE_TIMES = [parseLocalTime("07:35")];

function setNewAlarm(context) {
  return setAlarmForArrival(context, "07:40");
}

const SET_CALLS = ["requestPermission", "scheduleNotification", "setItem", "listScheduledIds"];
const OPERATIONS = [
  { name: "set", runOperation: setNewAlarm, timesBefore: [], timesAfter: NEW_FIRE_TIMES, calls: SET_CALLS },
  {
    name: "replace",
    runOperation: setNewAlarm,
    timesBefore: OLD_FIRE_TIMES,
    timesAfter: NEW_FIRE_TIMES,
    calls: [...SET_CALLS, "cancelNotification"],
  },
  {
    name: "cancel",
    runOperation: cancelAlarm,
    timesBefore: OLD_FIRE_TIMES,
    timesAfter: [],
    calls: ["cancelNotification", "dismissNotification", "setItem"],
  },
];

/** Restarts with adapters that await `onCall(methodName)` before each notification call and storage write. */
function startInterceptedContext({ adapters }, onCall) {
  function interceptCalls(adapter) {
    return new Proxy(adapter, {
      get:
        (target, methodName) =>
        async (...args) => {
          if (methodName !== "getItem") await onCall(methodName);
          return target[methodName](...args);
        },
    });
  }

  const { notifications, storage } = adapters;
  return startAlarmContext({
    ...adapters,
    notifications: interceptCalls(notifications),
    storage: interceptCalls(storage),
  });
}

async function expectFireTimesAfterRestart({ adapters }, expectedTimes) {
  const context = await startAlarmContext(adapters);
  await reconcileAlarm(context);
  const alarm = getStoredAlarm(context);
  expect(alarm?.state === "scheduled" ? [alarm.fireAt] : []).toEqual(expectedTimes);
  expect(collectDeliveryTimes(context)).toEqual(expectedTimes);
}

describe.each(OPERATIONS)("$name", ({ runOperation, timesBefore, timesAfter, calls }) => {
  const callsThroughCommit = calls.slice(0, calls.indexOf("setItem") + 1);
  let context;
  beforeEach(async () => {
    context = await startAlarmContext();
    if (timesBefore.length > 0) await setAlarmForArrival(context, "07:20");
  });

  function getExpectedTimes(faultyCall) {
    return callsThroughCommit.includes(faultyCall) ? timesBefore : timesAfter;
  }

  async function runWithError(faultyCall) {
    const faultyContext = await startInterceptedContext(context, (call) => {
      if (call === faultyCall) throw new Error("injected fault");
    });
    await runOperation(faultyContext);
  }

  test("makes exactly the calls that these tests fail", async () => {
    const actualCalls = [];

    await runOperation(await startInterceptedContext(context, (call) => actualCalls.push(call)));

    expect(actualCalls).toEqual(calls);
    expect(collectDeliveryTimes(context)).toEqual(timesAfter);
  });

  test.each(callsThroughCommit)(
    "reports an error in %s and rolls back without a restart",
    async (faultyCall) => {
      await expect(runWithError(faultyCall)).rejects.toThrow("injected fault");

      expect(collectDeliveryTimes(context)).toEqual(timesBefore);
    },
  );

  test.each(calls)("is consistent after an error in %s and a restart", async (faultyCall) => {
    await Promise.allSettled([runWithError(faultyCall)]);

    await expectFireTimesAfterRestart(context, getExpectedTimes(faultyCall));
  });

  test.each(calls)("is consistent after a process kill before %s", async (faultyCall) => {
    await new Promise((resolve) => {
      // A killed process never continues past the call.
      startInterceptedContext(context, (call) => call === faultyCall && new Promise(() => resolve())).then(
        runOperation,
      );
    });

    await expectFireTimesAfterRestart(context, getExpectedTimes(faultyCall));
  });
});

/** A notifications adapter that delivers by the given clock. Like the operating system, it outlives an app restart. */
import { createObservableValue } from "./observableValue.js";

export function createFakeNotifications(clock) {
  const timerCancellersById = new Map();
  const deliveredNotifications = [];
  const dismissedIds = [];
  const lastDelivery = createObservableValue(null);
  const hasPendingTap = createObservableValue(false);
  let permission = { isGranted: true, isSilent: false };

  function cancelDelivery(id) {
    timerCancellersById.get(id)?.();
    timerCancellersById.delete(id);
  }

  function deliverNotification(notification) {
    timerCancellersById.delete(notification.id);
    if (!permission.isGranted) return;
    deliveredNotifications.push({ ...notification, deliveredAt: clock.getNow() });
    lastDelivery.setValue(notification);
  }

  return {
    deliveredNotifications,
    dismissedIds,
    setPermission(changes) {
      permission = { ...permission, ...changes };
    },
    /** Without a subscriber the tap stays pending, as one that launches the app does. */
    tapNotification: () => hasPendingTap.setValue(true),

    requestPermission: async () => permission,
    async scheduleNotification({ fireAt, ...notification }) {
      cancelDelivery(notification.id);
      const delayMs = fireAt - clock.getNow();
      // Android drops a past trigger without an error.
      if (delayMs < 0) return;
      const cancelTimer = clock.setTimer(() => deliverNotification(notification), delayMs);
      timerCancellersById.set(notification.id, cancelTimer);
    },
    cancelNotification: async (id) => cancelDelivery(id),
    async dismissNotification(id) {
      dismissedIds.push(id);
    },
    listScheduledIds: async () => [...timerCancellersById.keys()],
    subscribeToDeliveries: (listener) => lastDelivery.subscribe(({ id }) => listener(id)),
    subscribeToTaps(listener) {
      function consumeTap() {
        if (!hasPendingTap.getValue()) return;
        hasPendingTap.setValue(false);
        listener();
      }

      consumeTap();
      return hasPendingTap.subscribe(consumeTap);
    },
  };
}

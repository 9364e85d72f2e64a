// A notifications adapter that delivers by the given clock.

export function createFakeNotifications() {
  return {};
}

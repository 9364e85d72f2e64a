/** A linking adapter that opens nothing and records each request. */

export function createFakeLinking({ hasExactAlarmSettings = false } = {}) {
  const openedUrls = [];
  const openedSettingsPages = [];

  return {
    openedUrls,
    openedSettingsPages,
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSettings() {
      openedSettingsPages.push("app");
    },
    hasExactAlarmSettings: () => hasExactAlarmSettings,
    async openExactAlarmSettings() {
      openedSettingsPages.push("exactAlarm");
    },
  };
}

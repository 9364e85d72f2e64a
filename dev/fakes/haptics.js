/** A haptics adapter that records each feedback type and whether the alarm vibration is on. */

export function createFakeHaptics() {
  const feedbackTypes = [];
  let isVibrating = false;

  return {
    feedbackTypes,
    isVibrating: () => isVibrating,
    async notifySuccess() {
      feedbackTypes.push("success");
    },
    startAlarmVibration() {
      isVibrating = true;
    },
    stopAlarmVibration() {
      isVibrating = false;
    },
  };
}

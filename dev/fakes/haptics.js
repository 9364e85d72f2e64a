// A haptics adapter that records each feedback type.

export function createFakeHaptics() {
  const feedbackTypes = [];

  return {
    feedbackTypes,
    async notifySuccess() {
      feedbackTypes.push("success");
    },
  };
}

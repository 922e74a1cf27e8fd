/** Keeps the Expo CLI from contacting outside hosts. */
export const LOCAL_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

import { DeviceEventEmitter, Platform } from "react-native";
import { perform } from "./timing";

/** Defines a test under the Android preset only. */
export function testOnAndroid(name, testFunction) {
  if (Platform.OS === "android") test(name, testFunction);
}

export const pressAndroidBack = () => perform(() => DeviceEventEmitter.emit("hardwareBackPress"));

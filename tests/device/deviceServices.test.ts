import * as NetInfo from "@react-native-community/netinfo";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { AppState } from "react-native";
import { createDeviceServices } from "@/device/deviceServices";

jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 48.4, longitude: -4.5 } })),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: "denied" })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "US", measurementSystem: "us", temperatureUnit: "fahrenheit" }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

const services = createDeviceServices("https://foreshore.invalid");

beforeEach(() => jest.clearAllMocks());

test("getPermissionStatus reads the location permission without prompting", async () => {
  expect(await services.location.getPermissionStatus()).toBe("denied");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("requestPermission returns the result of the foreground permission request", async () => {
  expect(await services.location.requestPermission()).toBe(true);
});

test("getPosition returns the coordinates of one fix", async () => {
  expect(await services.location.getPosition()).toEqual({ lat: 48.4, lon: -4.5 });
});

test("openSystemSettings calls expo-linking", async () => {
  await services.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("onConnectivity disables NetInfo's third-party reachability request", () => {
  services.onConnectivity(jest.fn());
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("isConnected %s is reported as online %s", (isConnected, expected) => {
  const listener = jest.fn();
  services.onConnectivity(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

test("onForeground reports only the active state", () => {
  const listener = jest.fn();
  services.onForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of ["inactive", "background", "active"]) emitState(state);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("locale returns the phone's unit and clock preferences", () => {
  expect(services.locale()).toEqual({
    region: "US",
    measurementSystem: "us",
    temperatureUnit: "fahrenheit",
    uses24hourClock: false,
  });
});

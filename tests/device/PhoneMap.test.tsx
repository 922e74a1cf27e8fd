import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { AccessibilityInfo, Platform, Text } from "react-native";
import MapView, { Marker } from "react-native-maps";
import { PhoneMap } from "@/device/PhoneMap";
import { PALETTES } from "@/ui/theme";
import { ThemeContext } from "@/ui/useTheme";

// The package needs its native module at import time.
jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual("react");
  class FakeMapView extends Component {
    animateToRegion = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: FakeMapView, Marker: ({ children }) => children };
});

const REGION = { lat: 48, lon: -4, lonSpan: 2 };

const createMarker = (key) => ({
  key,
  label: key,
  lat: 48.4,
  lon: -4.5,
  view: <Text>{key}</Text>,
  onPress: jest.fn(),
});

const createProps = (overrides = {}) => ({
  initialRegion: REGION,
  markers: [],
  onRegionChangeComplete: jest.fn(),
  onPress: jest.fn(),
  ...overrides,
});

async function renderMap(overrides?) {
  const props = createProps(overrides);
  await renderAsync(<PhoneMap {...props} />);
  return props;
}

const getMapView = () => screen.UNSAFE_getByType(MapView);

async function convertNativeRegion(nativeRegion) {
  const { onRegionChangeComplete } = await renderMap();
  fireEvent(getMapView(), "regionChangeComplete", nativeRegion);
  return onRegionChangeComplete.mock.lastCall[0];
}

test("the initial region's zoom is set by its longitude span", async () => {
  await renderMap();
  expect(getMapView().props.initialRegion).toEqual({
    latitude: 48,
    longitude: -4,
    latitudeDelta: 0.04,
    longitudeDelta: 2,
  });
});

test("rotation and pitch are off, as the viewport maths assumes", async () => {
  await renderMap();
  expect(getMapView().props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
});

test("the camera animates the native map", async () => {
  const { ref } = await renderMap({ ref: createRef() });
  ref.current.animateToRegion({ lat: 10, lon: 20, lonSpan: 5 }, 350);
  expect(getMapView().instance.animateToRegion).toHaveBeenCalledWith(
    { latitude: 10, longitude: 20, latitudeDelta: 0.1, longitudeDelta: 5 },
    350,
  );
});

test("a negative longitudeDelta across the date line becomes a positive span", async () => {
  const region = await convertNativeRegion({
    latitude: 0,
    longitude: 179,
    latitudeDelta: 20,
    longitudeDelta: -350,
  });
  expect(region).toMatchObject({ lon: expect.closeTo(179), lonSpan: 10 });
});

test("the reported latitude is the centre of the screen", async () => {
  const region = await convertNativeRegion({
    latitude: 30,
    longitude: 0,
    latitudeDelta: 60,
    longitudeDelta: 40,
  });
  // Halfway from 0° to 60° on a Mercator map is 35.26°. iOS already reports the centre.
  expect(region.lat).toBeCloseTo(Platform.select({ ios: 30, android: 35.26 }));
});

test("a map press reports its position", async () => {
  const { onPress } = await renderMap();
  fireEvent(getMapView(), "press", { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

test("a marker is centred on its position", async () => {
  await renderMap({ markers: [createMarker("a")] });
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: { latitude: 48.4, longitude: -4.5 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

test("a marker press reaches the marker's handler", async () => {
  const { markers } = await renderMap({ markers: [createMarker("a")] });
  fireEvent.press(screen.getByText("a"));
  expect(markers[0].onPress).toHaveBeenCalledTimes(1);
});

test("mounted markers keep their order and new ones are appended", async () => {
  const props = await renderMap({ markers: ["a", "b", "c"].map(createMarker) });
  await screen.rerenderAsync(<PhoneMap {...props} markers={["d", "c", "a"].map(createMarker)} />);
  await screen.rerenderAsync(
    <PhoneMap {...props} markers={["b", "d", "c", "a"].map(createMarker)} />,
  );
  const labels = screen.UNSAFE_getAllByType(Text).map((text) => text.props.children);
  expect(labels).toEqual(["a", "c", "d", "b"]);
});

test("a change to the dark theme creates a new, dark native map", async () => {
  const createThemedMap = (scheme) => (
    <ThemeContext value={{ dark: scheme === "dark", colours: PALETTES[scheme], textScale: 1 }}>
      <PhoneMap {...createProps()} />
    </ThemeContext>
  );
  await renderAsync(createThemedMap("light"));
  const lightMap = getMapView().instance;
  await screen.rerenderAsync(createThemedMap("dark"));
  expect(getMapView().instance).not.toBe(lightMap);
  expect(getMapView().props.userInterfaceStyle).toBe("dark");
});

test.each([
  [true, "Brest"],
  [false, undefined],
])("when isScreenReaderEnabled is %s, a marker's title is %s", async (isEnabled, expectedTitle) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
  await renderMap({ markers: [createMarker("Brest")] });
  expect(screen.UNSAFE_getByType(Marker).props.title).toBe(expectedTitle);
});

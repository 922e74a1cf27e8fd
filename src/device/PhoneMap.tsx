import { useImperativeHandle, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, type MapPressEvent, type Region } from "react-native-maps";
import { useScreenReaderEnabled } from "@/device/useScreenReaderEnabled";
import { projectLatitude, projectLongitude, unprojectPoint } from "@/map/mercator";
import type { MapMarker, MapRegion, MapSurfaceProps } from "@/mapSurface";
import { useTheme } from "@/ui/useTheme";

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

/** Both platforms fit a region into the view, so a small `latitudeDelta` lets the width set the zoom. */
function toNativeRegion({ lat, lon, lonSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lon, latitudeDelta: lonSpan / 50, longitudeDelta: lonSpan };
}

function fromNativeRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapRegion {
  // Android reports east minus west, which is negative across the date line.
  const lonSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  if (Platform.OS === "ios") return { lat: latitude, lon: longitude, lonSpan };
  // Android's `latitude` is the mean of the north and south bounds, not the Mercator centre.
  const northY = projectLatitude(latitude + latitudeDelta / 2);
  const southY = projectLatitude(latitude - latitudeDelta / 2);
  return {
    ...unprojectPoint({ x: projectLongitude(longitude), y: (northY + southY) / 2 }),
    lonSpan,
  };
}

/**
 * Keeps mounted markers in their order and puts new ones last. On Android, react-native-maps 1.27
 * overwrites the marker at the index of an insertion, and can then never remove it.
 */
function useAppendOnlyOrder(markers: readonly MapMarker[]): MapMarker[] {
  const [mountedKeys, setMountedKeys] = useState<string[]>([]);
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  const orderedMarkers = [
    ...mountedKeys.flatMap((key) => markersByKey.get(key) ?? []),
    ...markers.filter(({ key }) => !mountedKeys.includes(key)),
  ];
  const orderedKeys = orderedMarkers.map(({ key }) => key);
  if (orderedKeys.join() !== mountedKeys.join()) setMountedKeys(orderedKeys);
  return orderedMarkers;
}

/** Apple Maps on iOS and Google Maps on Android. */
export function PhoneMap({
  ref,
  initialRegion,
  markers,
  onRegionChangeComplete,
  onPress,
}: MapSurfaceProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const colourScheme = useTheme().dark ? "dark" : "light";
  const isScreenReaderEnabled = useScreenReaderEnabled();
  const orderedMarkers = useAppendOnlyOrder(markers);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: (region, durationMs) =>
        mapRef.current?.animateToRegion(toNativeRegion(region), durationMs),
    }),
    [],
  );

  function handlePress({ nativeEvent: { coordinate } }: MapPressEvent): void {
    onPress({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      // Android applies colours only when it creates the map and the marker bitmaps.
      key={colourScheme}
      userInterfaceStyle={colourScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={(region) => onRegionChangeComplete(fromNativeRegion(region))}
      onPress={handlePress}
    >
      {orderedMarkers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          anchor={CENTRE_ANCHOR}
          // Native markers ignore `accessibilityLabel`. `title` is read aloud, but adds a callout.
          title={isScreenReaderEnabled ? marker.label : undefined}
          stopPropagation
          onPress={marker.onPress}
        >
          {/* Android sizes the bitmap from the first native child, so it must not be flattened. */}
          <View collapsable={false}>{marker.view}</View>
        </Marker>
      ))}
    </MapView>
  );
}

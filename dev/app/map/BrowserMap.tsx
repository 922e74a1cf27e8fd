import { useRef, useState, type MouseEvent, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { projectPosition, unprojectPoint } from "@/map/mercator";
import type { Size } from "@/map/viewport";
import type { MapMarker, MapSurfaceProps } from "@/mapSurface";
import { TOUCH_TARGET } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { LandCanvas } from "./LandCanvas";
import { usePanAndZoom } from "./usePanAndZoom";

/** Stands in for react-native-maps, which has no web build. */
export function BrowserMap(props: MapSurfaceProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const transform = usePanAndZoom(containerRef, props);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function handleClick({ nativeEvent }: MouseEvent): void {
    const [x, y] = transform.invert([nativeEvent.offsetX, nativeEvent.offsetY]);
    props.onPress(unprojectPoint({ x, y }));
  }

  function renderMarker(marker: MapMarker): ReactElement | null {
    const { x, y } = projectPosition(marker);
    const nearestWorldCopy = Math.round(transform.invertX(size.width / 2) - x);
    const left = transform.applyX(x + nearestWorldCopy) - TOUCH_TARGET / 2;
    const top = transform.applyY(y) - TOUCH_TARGET / 2;
    if (Math.min(left, top) <= -TOUCH_TARGET || left >= size.width || top >= size.height)
      return null;
    return (
      <Touchable
        key={marker.key}
        label={marker.label}
        onPress={marker.onPress}
        style={{ position: "absolute", left, top }}
      >
        {marker.view}
      </Touchable>
    );
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <div
        ref={containerRef}
        data-testid="map-surface"
        style={{ position: "absolute", inset: 0, overflow: "clip", cursor: "grab" }}
      >
        <LandCanvas transform={transform} size={size} onClick={handleClick} />
        {props.markers.map(renderMarker)}
      </div>
    </View>
  );
}

import { useCallback, useState, type ReactElement } from "react";
import type { Position } from "@/geometry";
import { PinCard } from "@/map/components/PinCard";
import { createMarkers } from "@/map/createMarkers";
import { panSouth, projectToScreen, type Viewport } from "@/map/viewport";
import type { MapCamera, MapRegion } from "@/mapSurface";
import { services } from "@/services";
import type { Station } from "@/station";
import { TOUCH_TARGET } from "@/ui/theme";
import { useAndroidBack } from "@/ui/useAndroidBack";

const ANIMATION_DURATION_MS = 350;
/** In points from the bottom edge: the area that the card can cover at the default text size. */
const CARD_AREA_HEIGHT = 260;

interface Props {
  viewport: Viewport;
  onRegionChange(region: MapRegion): void;
}

export function StationMap({ viewport, onRegionChange }: Props): ReactElement {
  const { MapSurface } = services();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [selectedStation, setSelectedStation] = useState<Station | null>(null);
  const closeCard = useCallback(() => setSelectedStation(null), []);
  useAndroidBack(selectedStation !== null, closeCard);

  function moveCamera(region: MapRegion): void {
    onRegionChange(region);
    camera?.animateToRegion(region, ANIMATION_DURATION_MS);
  }

  function selectStation(station: Station): void {
    setSelectedStation(station);
    const overlap = projectToScreen(station, viewport).y - (viewport.height - CARD_AREA_HEIGHT);
    if (overlap > 0) moveCamera(panSouth(viewport, overlap));
  }

  const markers = createMarkers({
    viewport,
    selectedStation,
    onStationPress: selectStation,
    onClusterPress: moveCamera,
  });

  function handleMapPress(position: Position): void {
    const pressPoint = projectToScreen(position, viewport);
    const isOnMarker = markers.some((marker) => {
      const { x, y } = projectToScreen(marker, viewport);
      return Math.hypot(x - pressPoint.x, y - pressPoint.y) < TOUCH_TARGET;
    });
    if (!isOnMarker) closeCard();
  }

  return (
    <>
      <MapSurface
        ref={setCamera}
        initialRegion={viewport.region}
        markers={markers}
        onRegionChangeComplete={onRegionChange}
        onPress={handleMapPress}
      />
      {selectedStation && (
        <PinCard key={selectedStation.id} station={selectedStation} onClose={closeCard} />
      )}
    </>
  );
}

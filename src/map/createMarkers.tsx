import { getClusters, getExpansionRegion, type Cluster } from "@/map/clusters";
import { ClusterBubble, StationPin } from "@/map/components/MarkerViews";
import { unprojectPoint } from "@/map/mercator";
import { buildTileIndex } from "@/map/tileIndex";
import type { Viewport } from "@/map/viewport";
import type { MapMarker, MapRegion } from "@/mapSurface";
import type { Station } from "@/station";
import { stationAt, stationPositions } from "@/stations/catalogue";
import { once } from "@/stations/once";

const getCatalogueIndex = once(() => buildTileIndex(stationPositions()));

interface MarkerOptions {
  viewport: Viewport;
  selectedStation: Station | null;
  onStationPress(station: Station): void;
  onClusterPress(expansionRegion: MapRegion): void;
}

/** The catalogue's pins and cluster bubbles for a viewport. */
export function createMarkers({
  viewport,
  selectedStation,
  onStationPress,
  onClusterPress,
}: MarkerOptions): MapMarker[] {
  const index = getCatalogueIndex();

  function createClusterMarker(cluster: Cluster): MapMarker {
    return {
      ...unprojectPoint(cluster),
      key: `cluster:${cluster.ranges[0].startIndex}:${cluster.count}`,
      label: `${cluster.count} stations, zoom in`,
      view: <ClusterBubble count={cluster.count} />,
      onPress: () => onClusterPress(getExpansionRegion(index, cluster, viewport)),
    };
  }

  function createStationMarker(cluster: Cluster): MapMarker {
    const station = stationAt(index.getCatalogueRow(cluster.ranges[0]));
    const isSelected = station.id === selectedStation?.id;
    return {
      ...unprojectPoint(cluster),
      key: `${isSelected ? "selected" : "station"}:${station.id}`,
      label: station.name,
      view: <StationPin hasTides={station.gauge !== null} isSelected={isSelected} />,
      onPress: () => onStationPress(station),
    };
  }

  return getClusters(index, viewport).map((cluster) =>
    cluster.count > 1 ? createClusterMarker(cluster) : createStationMarker(cluster),
  );
}

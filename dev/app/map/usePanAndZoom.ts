import { select } from "d3-selection";
import "d3-transition";
import { zoom, zoomIdentity, zoomTransform, type ZoomTransform } from "d3-zoom";
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type RefObject,
} from "react";
import { projectPosition, unprojectPoint } from "@/map/mercator";
import type { MapRegion, MapSurfaceProps } from "@/mapSurface";

/** The minimum and maximum width of the world, in pixels. */
const SCALE_EXTENT: [number, number] = [2 ** 10, 2 ** 24];

function createTransform(region: MapRegion, container: HTMLElement): ZoomTransform {
  const { x, y } = projectPosition(region);
  return zoomIdentity
    .translate(container.clientWidth / 2, container.clientHeight / 2)
    .scale((container.clientWidth * 360) / region.lonSpan)
    .translate(-x, -y);
}

function getRegion(container: HTMLElement): MapRegion {
  const transform = zoomTransform(container);
  const [x, y] = transform.invert([container.clientWidth / 2, container.clientHeight / 2]);
  return { ...unprojectPoint({ x, y }), lonSpan: (container.clientWidth * 360) / transform.k };
}

/** Handles drag, wheel and pinch gestures. Returns the transform from world points to pixels. */
export function usePanAndZoom(
  containerRef: RefObject<HTMLDivElement | null>,
  { ref, initialRegion, onRegionChangeComplete }: MapSurfaceProps,
): ZoomTransform {
  const [transform, setTransform] = useState(zoomIdentity);
  const [regionAtMount] = useState(initialRegion);
  const [zoomBehaviour] = useState(() =>
    zoom<HTMLDivElement, unknown>()
      .clickDistance(4)
      .scaleExtent(SCALE_EXTENT)
      .translateExtent([
        [-Infinity, 0],
        [Infinity, 1],
      ]),
  );
  const handleZoomEnd = useEffectEvent((container: HTMLElement) => {
    if (container.clientWidth > 0) onRegionChangeComplete(getRegion(container));
  });

  useLayoutEffect(() => {
    const container = containerRef.current!;
    zoomBehaviour
      .on("zoom", (event) => setTransform(event.transform))
      .on("end", () => handleZoomEnd(container));
    select(container)
      .call(zoomBehaviour)
      .call(zoomBehaviour.transform, createTransform(regionAtMount, container));
  }, [containerRef, zoomBehaviour, regionAtMount]);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion(region, durationMs) {
        const container = containerRef.current!;
        const transition = select(container).transition().duration(durationMs);
        zoomBehaviour.transform(transition, createTransform(region, container));
      },
    }),
    [containerRef, zoomBehaviour],
  );

  return transform;
}

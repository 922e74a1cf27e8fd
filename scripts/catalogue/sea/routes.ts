import FlatQueue from "flatqueue";
import { getNeighbours, type SeaGraph, type SeaNode } from "./graph";
import { getPixelDistanceKm } from "./raster";

interface Route {
  node: SeaNode;
  lengthKm: number;
}

/** Dijkstra's search: yields each reachable node in order of its distance from `start` by water. */
export function* traverseSea(sea: SeaGraph, start: SeaNode): Generator<Route> {
  const shortestKm = new Map([[start, 0]]);
  const queue = new FlatQueue<Route>();
  queue.push({ node: start, lengthKm: 0 }, 0);
  for (let route = queue.pop(); route; route = queue.pop()) {
    const isSuperseded = route.lengthKm !== shortestKm.get(route.node);
    if (isSuperseded) continue;
    yield route;
    for (const node of getNeighbours(sea, route.node)) {
      const lengthKm = route.lengthKm + getPixelDistanceKm(route.node, node);
      if (lengthKm >= (shortestKm.get(node) ?? Infinity)) continue;
      shortestKm.set(node, lengthKm);
      queue.push({ node, lengthKm }, lengthKm);
    }
  }
}

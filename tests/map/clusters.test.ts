import * as fc from "fast-check";
import { getClusters, getExpansionRegion, MAX_MARKERS } from "@/map/clusters";
import { unprojectPoint } from "@/map/mercator";
import { buildTileIndex } from "@/map/tileIndex";
import { projectToScreen } from "@/map/viewport";
import { stationPositions } from "@/stations/catalogue";
import { TOUCH_TARGET } from "@/ui/theme";

const PHONE_SIZE = { width: 390, height: 720 };
const { lats, lons } = stationPositions();
const catalogueIndex = buildTileIndex({ lats, lons });

const getPosition = (row) => ({ lat: lats[row], lon: lons[row] });

const getRows = (index, cluster) =>
  cluster.ranges.flatMap(index.splitRange).map(index.getCatalogueRow);

function isOnScreen(position, viewport) {
  const { x, y } = projectToScreen(position, viewport);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}

const rowArbitrary = fc.noBias(fc.nat(lats.length - 1));
const dateLineArbitrary = fc.record({
  lat: fc.integer({ min: -60, max: 70 }),
  lon: fc.constantFrom(-180, -179, 179, 180),
});

function createViewportArbitrary(maxZoom) {
  const lonSpan = fc.noBias(fc.nat(maxZoom * 10)).map((zoomTenths) => 360 / 2 ** (zoomTenths / 10));
  const centre = fc.oneof(rowArbitrary.map(getPosition), dateLineArbitrary);
  return fc.record({
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 300, max: 1400 }),
    region: fc.tuple(centre, lonSpan).map(([position, span]) => ({ ...position, lonSpan: span })),
  });
}

function assertForViewports(assertClusters, maxZoom = 18) {
  fc.assert(
    fc.property(createViewportArbitrary(maxZoom), (viewport) => {
      assertClusters(getClusters(catalogueIndex, viewport), viewport);
    }),
  );
}

test("every station on screen is in a cluster", () => {
  assertForViewports((clusters, viewport) => {
    const clusteredRows = new Set(clusters.flatMap((cluster) => getRows(catalogueIndex, cluster)));
    const missingRows = [...lats.keys()].filter(
      (row) => !clusteredRows.has(row) && isOnScreen(getPosition(row), viewport),
    );
    expect(missingRows).toEqual([]);
  });
});

test("the counts add up to the number of distinct stations", () => {
  assertForViewports((clusters) => {
    const distinctRows = new Set(clusters.flatMap((cluster) => getRows(catalogueIndex, cluster)));
    expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(distinctRows.size);
  });
});

test("markers do not overlap at any clustered zoom", () => {
  const maxClusteredZoom = 11;
  assertForViewports((clusters, viewport) => {
    const worldSize = (viewport.width * 360) / viewport.region.lonSpan;
    const distances = clusters.flatMap((a, index) =>
      clusters.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y) * worldSize),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(TOUCH_TARGET);
  }, maxClusteredZoom);
});

test("a uniform grid of 10,000 stations never gives more than MAX_MARKERS", () => {
  const cells = [...Array(10_000).keys()];
  const index = buildTileIndex({
    lats: cells.map((cell) => Math.floor(cell / 100) / 10),
    lons: cells.map((cell) => (cell % 100) / 10),
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20 }), (lonSpan) => {
      const viewport = { width: 1000, height: 1400, region: { lat: 5, lon: 5, lonSpan } };
      expect(getClusters(index, viewport).length).toBeLessThanOrEqual(MAX_MARKERS);
    }),
    { numRuns: 10 },
  );
});

test("tapping clusters from the world view reaches any station's pin within 10 taps", () => {
  fc.assert(
    fc.property(rowArbitrary, (row) => {
      const viewport = { ...PHONE_SIZE, region: { ...getPosition(row), lonSpan: 180 } };
      const findCluster = () =>
        getClusters(catalogueIndex, viewport).find((cluster) =>
          getRows(catalogueIndex, cluster).includes(row),
        );
      let cluster = findCluster();
      for (let tapCount = 0; tapCount < 10 && cluster.count > 1; tapCount++) {
        viewport.region = getExpansionRegion(catalogueIndex, cluster, viewport);
        cluster = findCluster();
      }
      expect(cluster.count).toBe(1);
    }),
    { numRuns: 40 },
  );
});

test.each([180, -180, 179.5, -179.5])(
  "a cluster spans the date line when viewed from longitude %d",
  (lon) => {
    const index = buildTileIndex({ lats: [-17, -17, -17], lons: [179.9, 180, -179.9] });
    const clusters = getClusters(index, { ...PHONE_SIZE, region: { lat: -17, lon, lonSpan: 10 } });
    expect(clusters.map(({ count }) => count)).toEqual([3]);
  },
);

test("a cluster that spans the date line zooms in on the date line", () => {
  const index = buildTileIndex({ lats: [-17, -17], lons: [179.9, -179.9] });
  const viewport = { ...PHONE_SIZE, region: { lat: -17, lon: 179, lonSpan: 10 } };
  const region = getExpansionRegion(index, getClusters(index, viewport)[0], viewport);
  expect(Math.abs(region.lon)).toBeCloseTo(180);
  expect(region.lonSpan).toBeLessThan(0.3);
});

test("stations that share a position get separate pins at close zoom", () => {
  const index = buildTileIndex({ lats: [48, 48], lons: [-4, -4] });
  const viewport = { ...PHONE_SIZE, region: { lat: 48, lon: -4, lonSpan: 0.02 } };
  const [left, right] = getClusters(index, viewport).map((cluster) =>
    projectToScreen(unprojectPoint(cluster), viewport),
  );
  expect(right.x - left.x).toBeGreaterThan(40);
});

test("a lone station's pin is at its position", () => {
  const index = buildTileIndex({ lats: [-33.86, 48.38], lons: [151.21, -4.49] });
  const [pin] = getClusters(index, { ...PHONE_SIZE, region: { lat: -33, lon: 150, lonSpan: 10 } });
  expect(unprojectPoint(pin)).toEqual({
    lat: expect.closeTo(-33.86, 6),
    lon: expect.closeTo(151.21, 6),
  });
});

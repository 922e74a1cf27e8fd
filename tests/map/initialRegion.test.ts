import { getInitialRegion } from "@/map/initialRegion";
import { nearestStations } from "@/stations/nearest";
import { searchStations } from "@/stations/search";

test("the map opens on the user's station", () => {
  const [{ id, lat, lon }] = searchStations("brest");
  expect(getInitialRegion(id, "US")).toMatchObject({ lat, lon });
});

test("without a known station, the map opens on the phone's country", () => {
  const [{ station }] = nearestStations(getInitialRegion("unknown-id", "US"), 1);
  expect(station.country).toBe("US");
});

test("in a landlocked country, the map opens on the North Atlantic", () => {
  expect(getInitialRegion(undefined, "MN")).toEqual({ lat: 40, lon: -10, lonSpan: 60 });
});

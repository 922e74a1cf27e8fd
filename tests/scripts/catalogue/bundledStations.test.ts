// Checks the committed assets/data/stations.json.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { test } from "node:test";
import { stationsById } from "@neaps/tide-database";
import { countries } from "countries-list";
import moment from "moment-timezone";
import { angleBetween, distanceKm } from "@/geometry";
import { mean } from "@/numbers";
import { allStations, findStation } from "@/stations/catalogue";
import { placeText } from "@/stations/placeText";
import { corrections } from "../../../scripts/catalogue/corrections";
import { loadGaugeRecords } from "../../../scripts/catalogue/gauges/records";
import { stationTides } from "../../../server/tides/stationTides";

const FORTNIGHT_DAYS = 14.77;

const stations = allStations();
const tidalStations = stations.filter(({ gauge }) => gauge);

function assertEvery(items, predicate) {
  assert.deepEqual(items.filter((item) => !predicate(item)).slice(0, 5), []);
}

function assertUnique(values) {
  assert.deepEqual(
    values.toSorted().filter((value, index, sorted) => value === sorted[index - 1]),
    [],
  );
}

test("the file is at most 2.5 MB", () => {
  assert.ok(statSync("assets/data/stations.json").size <= 2_500_000);
});

test("ids are unique", () => {
  assertUnique(stations.map(({ id }) => id));
});

test("ids are URL-safe", () => {
  assertEvery(stations, ({ id }) => /^[a-z0-9]+(-[a-z0-9]+)+$/.test(id));
});

test("every released id still exists", () => {
  const releasedIds = readFileSync("tests/fixtures/station-ids-1.0.0.txt", "utf8")
    .trim()
    .split("\n");
  assertEvery(releasedIds, findStation);
});

test("no two stations display the same name, region and country", () => {
  assertUnique(stations.map((station) => `${station.name}, ${placeText(station)}`));
});

test("names are trimmed and not empty", () => {
  assertEvery(stations, ({ name }) => name !== "" && name === name.trim());
});

test("countries are ISO 3166-1 codes", () => {
  assertEvery(stations, ({ country }) => country in countries);
});

test("time zones are civil zones known to the app", () => {
  assertEvery(
    stations,
    ({ timezone }) => moment.tz.zone(timezone) !== null && !timezone.startsWith("Etc/"),
  );
});

test("time zones belong to the station's country, except in leased, autonomous or disputed territory", () => {
  const exceptions = [
    "AE Asia/Tehran",
    "CN Asia/Macau",
    "CU America/New_York",
    "GB Asia/Nicosia",
    "GE Europe/Moscow",
    "SJ Europe/Oslo",
    "VN Asia/Shanghai",
  ];
  assertEvery(
    stations.filter(({ country }) => country !== "AQ"),
    ({ country, timezone }) =>
      moment.tz.zonesForCountry(country).includes(timezone) ||
      exceptions.includes(`${country} ${timezone}`),
  );
});

test("positions are in range", () => {
  assertEvery(stations, ({ lat, lon }) => Math.abs(lat) < 85 && Math.abs(lon) <= 180);
});

test("no station is on the Caspian Sea", () => {
  assertEvery(stations, ({ lat, lon }) => !(lat > 36 && lat < 48 && lon > 46 && lon < 56));
});

test("bearings are null or from 0 to 359", () => {
  assertEvery(
    stations,
    ({ seawardBearing_deg: bearing }) => bearing === null || (bearing >= 0 && bearing < 360),
  );
});

test("the spring range is plausible, and null exactly where the gauge is", () => {
  assertEvery(stations, ({ gauge, meanSpringRange_m: range }) =>
    gauge ? range > 0 && range < 16 : range === null,
  );
});

test("every gauge is one that the server can predict and the builder does not exclude", () => {
  const usableIds = new Set(loadGaugeRecords(false).map(({ id }) => id));
  assertEvery(tidalStations, ({ gauge }) => usableIds.has(gauge.id));
});

test("a gauge's distance is at most 100 km and no less than the straight line", () => {
  const roundingKm = 0.15;
  assertEvery(tidalStations, (station) => {
    const { id, distance_km } = station.gauge;
    const { latitude, longitude } = stationsById.get(id);
    const [lat, lon] = corrections.gaugePositions.get(id) ?? [latitude, longitude];
    return distance_km <= 100 && distance_km + roundingKm >= distanceKm(station, { lat, lon });
  });
});

test("the spring range matches the fortnightly maxima that the server returns", () => {
  const sample = tidalStations.filter((_, index) => index % 400 === 0);
  assertEvery(sample, (station) => {
    const { tides } = stationTides(station, "2029-01-09", "2029-12-31");
    const maxRanges = Array.from({ length: 24 }, (_, fortnight) => {
      const heights = tides
        .slice(FORTNIGHT_DAYS * fortnight, FORTNIGHT_DAYS * (fortnight + 1))
        .flatMap(({ events }) => events.map(({ height_m }) => height_m));
      return Math.max(
        0,
        ...heights.slice(1).map((height, index) => Math.abs(height - heights[index])),
      );
    });
    return (
      Math.abs(mean(maxRanges) - station.meanSpringRange_m) <=
      0.01 + 0.03 * station.meanSpringRange_m
    );
  });
});

for (const [id, expected] of Object.entries({
  "capbreton-fr": 280,
  "nazare-pt": 280,
  "huntington-beach-us": 220,
  "bondi-au": 130,
  "kuta-id": 260,
  "newquay-gb": 320,
  "haleiwa-us": 320,
  "jeffreys-bay-za": 110,
  "taghazout-ma": 240,
  "raglan-nz": 280,
})) {
  test(`${id} faces within 25° of ${expected}°`, () => {
    const actual = findStation(id).seawardBearing_deg;
    assert.ok(actual !== null && angleBetween(actual, expected) <= 25, `bearing is ${actual}`);
  });
}

for (const [id, expectedName] of Object.entries({
  "onehunga-nz": "Manukau",
  "campbeltown-gb": "Millport",
  "taulov-dk": "Fredericia",
})) {
  test(`${id} uses ${expectedName} or no gauge, never the one across the isthmus`, () => {
    assert.equal(findStation(id).gauge?.name ?? expectedName, expectedName);
  });
}

for (const [id, expectedGaugeId] of Object.entries({
  "san-francisco-us": "noaa/9414290",
  "key-west-us": "noaa/8724580",
  "new-york-city-us": "noaa/8518750",
  "montauk-us": "noaa/8510560",
  "tromso-no": "kartverket/TOS",
})) {
  test(`${id} has the authority's main gauge`, () => {
    assert.equal(findStation(id).gauge.id, expectedGaugeId);
  });
}

test("gauges in harbours and rivers that the coastline omits are kept", () => {
  assertEvery(
    ["sydney-au", "venice-it", "hamburg-de", "bordeaux-fr", "albany-us"],
    (id) => findStation(id).gauge.distance_km === 0,
  );
});

test("non-commercial gauges are included", () => {
  assertEvery(["nazare-pt", "porto-pt"], (id) => findStation(id).gauge.distance_km < 10);
});

test("waterfront places with no usable gauge are listed without tides", () => {
  assertEvery(
    ["taghazout-ma", "pichilemu-cl", "weligama-lk"],
    (id) => findStation(id).gauge === null,
  );
});

test("a gauge name takes its town's spelling", () => {
  assert.equal(findStation("warnemunde-de").gauge.name, "Warnemünde");
});

test("a gauge with a shuffled name is named from its id", () => {
  assert.match(findStation("teignmouth-gb").gauge.id, /teignmouth_pier/);
});

test("a gauge with the wrong country gets the country of its position", () => {
  assert.equal(stations.find(({ gauge }) => gauge?.id.includes("luderitz")).country, "NA");
});

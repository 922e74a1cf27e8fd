import * as fc from "fast-check";
import { stationAt, stationCount } from "@/stations/catalogue";
import { placeText } from "@/stations/placeText";
import { searchStations } from "@/stations/search";

const getFirstId = (text) => searchStations(text)[0]?.id;

test.each([
  ["tromso", "tromso-no"],
  ["Tromsø", "tromso-no"],
  ["CORUÑA", "a-coruna-es"],
  ["Nazare\u0301", "nazare-pt"],
  ["warnemuende", "warnemunde-de"],
  ["haleiwa", "haleiwa-us"],
  ["St. John’s", "st-johns-ca"],
])("case, accents and apostrophes are ignored in %j", (text, expectedId) => {
  expect(getFirstId(text)).toBe(expectedId);
});

test.each([" st-malo ", "saint-malo", "St. Malo", "saint   malo", "stmalo", "St Malo, France"])(
  "%j finds Saint-Malo",
  (text) => {
    expect(getFirstId(text)).toBe("saint-malo-fr");
  },
);

test.each([
  ["portsmouth uk", "Portsmouth, England, United Kingdom"],
  ["uk portsmouth", "Portsmouth, England, United Kingdom"],
  ["Portsmouth, NH", "Portsmouth, New Hampshire, United States"],
  ["santa cruz california", "Santa Cruz, California, United States"],
  ["santa cruz usa", "Santa Cruz, California, United States"],
  ["sydney nova sc", "Sydney, Nova Scotia, Canada"],
  ["falmouth cornwall", "Falmouth, England, United Kingdom"],
  ["cartagena españa", "Cartagena, Murcia, Spain"],
])("the area in %j selects among namesakes", (text, expected) => {
  const [station] = searchStations(text);
  expect(`${station.name}, ${placeText(station)}`).toBe(expected);
});

test.each([
  ["lisboa", "lisbon-pt"],
  ["venezia", "venice-it"],
  ["san sebastian", "donostia-san-sebastian-es"],
  ["j-bay", "jeffreys-bay-za"],
  ["ft lauderdale", "fort-lauderdale-us"],
])("the alias %j finds %s", (text, expectedId) => {
  expect(getFirstId(text)).toBe(expectedId);
});

test.each([
  ["san francisco", "san-francisco-us"],
  ["san fr", "san-francisco-us"],
  ["sydney", "sydney-au"],
  ["new york", "new-york-city-us"],
  ["hoss", "hossegor-fr"],
])("the best-known match for %j comes first", (text, expectedId) => {
  expect(getFirstId(text)).toBe(expectedId);
});

test("an exact name ranks above a larger place that only starts with it", () => {
  expect(searchStations("deal")[0].name).toBe("Deal");
  expect(searchStations("bar")[0].name).toBe("Bar");
});

test.each([
  ["portugal", "PT"],
  ["turkey", "TR"],
  ["uk", "GB"],
])("the country %j lists its stations", (text, expectedCountry) => {
  expect(searchStations(text, 20).map(({ country }) => country)).toEqual(
    Array(20).fill(expectedCountry),
  );
});

test("a generic word is ignored when nothing matches with it", () => {
  expect(getFirstId("croyde beach")).toBe("croyde-gb");
});

test("a generic word is kept when it is part of a name", () => {
  expect(getFirstId("bondi beach")).toBe("bondi-beach-au");
});

test.each(["", "   ", "|", ".*", "🌊", "qwxzzz", "a ".repeat(500)])(
  "input %# with no match gives an empty list",
  (text) => {
    expect(searchStations(text)).toEqual([]);
  },
);

test("any text gives at most `limit` distinct stations", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: "binary" })),
      fc.nat(20),
      (text, limit) => {
        const stations = searchStations(text, limit);
        expect(stations.length).toBeLessThanOrEqual(limit);
        expect(new Set(stations).size).toBe(stations.length);
      },
    ),
  );
});

test("a station is found by the text that the app displays for it", () => {
  fc.assert(
    fc.property(fc.nat(stationCount() - 1).map(stationAt), (station) => {
      expect(searchStations(`${station.name}, ${placeText(station)}`, 5)).toContain(station);
    }),
    { numRuns: 300 },
  );
});

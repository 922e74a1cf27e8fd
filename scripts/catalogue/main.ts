// Rebuilds the data files in assets/data: npm run catalogue [-- --exclude-non-commercial]
import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { allStations } from "@/stations/catalogue";
import { buildStations } from "./buildStations";
import { buildEclipses } from "./eclipses";
import { loadCoastlineRings } from "./sea/coastline";
import { serialiseCatalogue } from "./serialise";
import { buildShoreline } from "./shoreline";

const STATIONS_FILE = new URL("../../assets/data/stations.json", import.meta.url);

const { values: flags } = parseArgs({
  options: { "exclude-non-commercial": { type: "boolean", default: false } },
});

console.log(`Wrote ${buildEclipses()} eclipses`);

console.log("Loading the coastline");
const coastline = loadCoastlineRings();
console.log(`Wrote ${buildShoreline(coastline)} shoreline polylines`);

const { rows, borrowingError } = buildStations({
  coastline,
  releasedStations: allStations(),
  excludeNonCommercial: flags["exclude-non-commercial"],
});
const json = serialiseCatalogue(rows);
writeFileSync(STATIONS_FILE, json);

console.log(`Wrote ${rows.length} stations (${Buffer.byteLength(json)} bytes)`);
console.table({
  Gauges: rows.filter((row) => row.ownGauge).length,
  "Places that use a gauge": rows.filter((row) => row.tideSource && !row.ownGauge).length,
  "Places without tides": rows.filter((row) => !row.tideSource).length,
  "Countries and territories": new Set(rows.map((row) => row.country)).size,
  "Stations with a seaward bearing": rows.filter((row) => row.seawardBearing !== null).length,
});
console.log("High-water time error of borrowed tides");
console.table(borrowingError);

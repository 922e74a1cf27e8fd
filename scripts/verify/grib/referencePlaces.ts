import type { Station } from "@/station";
import { searchStations } from "@/stations/search";
import type { ReferenceFile } from "./referenceFiles";

/** A catalogue station whose own choice of node should be one of a reference file's nodes. */
export interface ReferencePlace {
  station: Station;
  file: ReferenceFile;
  nodeIndex: number;
}

const PLACES = {
  "Santa Cruz": { country: "US", fileName: "gdaswave-westcoast-f000.grib2" },
  Biarritz: { country: "FR", fileName: "gfs-biscay-192h.grib2" },
};

export function findReferencePlace(
  files: readonly ReferenceFile[],
  placeName: keyof typeof PLACES,
): ReferencePlace {
  const { country, fileName } = PLACES[placeName];
  const file = files.find(({ name }) => name === fileName)!;
  const nodeIndex = file.nodes.findIndex(({ place, masked }) => place === placeName && !masked);
  const station = searchStations(placeName).find((result) => result.country === country)!;
  return { station, file, nodeIndex };
}

// Checks the decoding of each reference GRIB file, then takes it through the import to the API.
import { stationAt } from "@/stations/catalogue";
import { decodeCoordinates, decodeField } from "../../server/import/grib/decode";
import { readFields } from "../../server/import/grib/gribFile";
import { gridHeaderOf } from "../../server/import/grib/header";
import { projectedGrid } from "../../server/import/nodes/projectedGrid";
import { regularGrid } from "../../server/import/nodes/regularGrid";
import type { Figure } from "../scorecard";
import { compareServedHours, createMatchFigure } from "./grib/compareServed";
import { fetchServedHours } from "./grib/importedDatabase";
import { readReferenceFiles, type ReferenceFile } from "./grib/referenceFiles";
import { findReferencePlace, type ReferencePlace } from "./grib/referencePlaces";

const EXPECTED_REJECTIONS: Record<string, string> = {
  "gfs-ww3-california-168h.grib1": "it is GRIB1",
  "gfs-biscay-mislabelled-rain.grib2": "its time window is unknown",
  "gfswave-arctic-wind.grib2": "it has no usable field",
};

/** Wave height within a period band. It is not imported, and ecCodes 2.28 cannot read it. */
const PERIOD_BAND_TEMPLATE = 103;
const DECODING_TOLERANCE = 1e-7;

function matchesDecoded(actual: number, expected: number | null): boolean {
  if (expected === null) return Number.isNaN(actual);
  return Math.abs(actual - expected) <= DECODING_TOLERANCE * (1 + Math.abs(expected));
}

/** For each field: its value at each reference node, and its number of missing values. */
function compareDecodedValues({ path, nodes, fields }: ReferenceFile): boolean[] {
  const scannedFields = Array.from(readFields(path), (field) => ({
    address: field.address,
    header: gridHeaderOf(field),
  }));
  return fields.flatMap((expected, fieldIndex) => {
    if (expected.template === PERIOD_BAND_TEMPLATE) return [];
    const { address, header } = scannedFields[fieldIndex];
    const coordinates = header.type === "regular_ll" ? null : decodeCoordinates(address);
    const grid = coordinates ? projectedGrid(header, coordinates) : regularGrid(header);
    const { values } = decodeField(address);
    const nodeMatches = nodes.map((node, nodeIndex) =>
      matchesDecoded(values[node.index ?? grid!.nearest(node)!.index], expected.values[nodeIndex]),
    );
    return [...nodeMatches, values.filter(Number.isNaN).length === expected.missing];
  });
}

async function checkFile(file: ReferenceFile): Promise<Figure> {
  // The API accepts only catalogue ids, so catalogue stations are relocated onto the nodes.
  const stations = file.nodes.map(({ lat, lon }, index) => ({
    ...stationAt(index),
    lat,
    lon,
    seawardBearing_deg: null,
  }));
  const hoursByNode = await fetchServedHours(file, stations);
  const matches = file.nodes.flatMap(({ masked }, nodeIndex) =>
    masked ? [] : compareServedHours(file, nodeIndex, hoursByNode[nodeIndex]),
  );
  return createMatchFigure(file.name, matches);
}

async function checkRejection(file: ReferenceFile, expectedCause: string): Promise<Figure> {
  const message = await checkFile(file).then(
    () => "imported",
    (error: Error) => error.message,
  );
  const met = message.startsWith(file.path) && message.includes(expectedCause);
  return {
    name: file.name,
    measured: met ? expectedCause : message,
    target: { text: "rejected", met },
  };
}

async function checkPlace({ station, file, nodeIndex }: ReferencePlace): Promise<Figure> {
  const [hours] = await fetchServedHours(file, [station]);
  return createMatchFigure(
    `/forecast for ${station.id}`,
    compareServedHours(file, nodeIndex, hours),
  );
}

export default async function checkImport(referenceDirectory: string): Promise<Figure[]> {
  const files = readReferenceFiles(referenceDirectory);
  const grib2Files = files.filter(({ name }) => name.endsWith(".grib2"));
  const decodingMatches = grib2Files.flatMap(compareDecodedValues);
  const figures = [createMatchFigure(`Decoding ${grib2Files.length} files`, decodingMatches)];

  for (const file of files) {
    const expectedCause = EXPECTED_REJECTIONS[file.name];
    figures.push(await (expectedCause ? checkRejection(file, expectedCause) : checkFile(file)));
  }
  figures.push(await checkPlace(findReferencePlace(files, "Santa Cruz")));
  figures.push(await checkPlace(findReferencePlace(files, "Biarritz")));
  return figures;
}

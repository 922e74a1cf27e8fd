// Imports real model files, and checks the values that the app displays for them in Chromium.
import { datesFromTo } from "@/dates";
import { clockText, shortDate } from "@/dateText";
import { FORECAST_DAYS } from "@/forecastSchema";
import { calendarDay, contains, dateAt, DAY, HOUR, toIso } from "@/time";
import type { Locator, Page } from "playwright-core";
import type { Workbench } from "../../dev/browser/workbench";
import { runWithBuiltApp } from "../bench/paint";
import type { Figure } from "../scorecard";
import { createMatchFigure, ZERO_CELSIUS_K } from "./grib/compareServed";
import { runWithImportedFile } from "./grib/importedDatabase";
import { getSiblingValues, readReferenceFiles } from "./grib/referenceFiles";
import { findReferencePlace, type ReferencePlace } from "./grib/referencePlaces";

/** The API rounds to a tenth and the table to a whole number. */
const DISPLAY_TOLERANCE = 0.55;
const WAVE_TRAIN_FIELDS: Record<string, string[]> = {
  shts: ["shts", "mpts", "swdir"],
  shww: ["shww", "mpww", "wvdir"],
};
const WEATHER_COLUMNS: Record<string, { pattern: RegExp; offset: number }> = {
  "2t": { pattern: /Air (\S+) °C/, offset: -ZERO_CELSIUS_K },
  tcc: { pattern: /Cloud (\S+) %/, offset: 0 },
};

const getRunTime = ({ file }: ReferencePlace): number => Date.parse(file.fields[0].run);

const appearsBeforeTimeout = (locator: Locator): Promise<boolean> =>
  locator
    .first()
    .waitFor()
    .then(
      () => true,
      () => false,
    );

/** Imports the place's file, and opens `tab` with the dev clock set to the file's run. */
function checkTab(
  place: ReferencePlace,
  tab: string,
  compare: (page: Page, place: ReferencePlace) => Promise<boolean[]>,
): Promise<Figure> {
  const { station, file } = place;
  async function openAndCompare(workbench: Workbench): Promise<Figure> {
    const switches = { clock: toIso(getRunTime(place)) };
    const page = await workbench.open(`/station/${station.id}/${tab}`, { switches });
    const name = `${file.name} on the ${tab} tab of ${station.name}`;
    return createMatchFigure(name, await compare(page, place));
  }
  return runWithImportedFile(file, [station], (databaseUrl) =>
    runWithBuiltApp(openAndCompare, databaseUrl),
  );
}

/** Each swell and the wind sea must be listed with its height, period and direction. */
function compareWaveTrains(page: Page, { file, nodeIndex }: ReferencePlace): Promise<boolean[]> {
  const heightFields = file.fields.filter(
    ({ name, values }) => name in WAVE_TRAIN_FIELDS && values[nodeIndex] !== null,
  );
  return Promise.all(
    heightFields.map((field) => {
      const [height, period, direction] = getSiblingValues(
        file,
        field,
        nodeIndex,
        WAVE_TRAIN_FIELDS[field.name],
      );
      const pattern = `^${height.toFixed(1)} m, ${period.toFixed()} s from \\w+ ${direction.toFixed()}°`;
      return appearsBeforeTimeout(page.getByText(new RegExp(pattern)));
    }),
  );
}

async function selectDate(page: Page, date: string): Promise<void> {
  await page.getByRole("button", { name: "choose a date" }).click();
  const option = page.getByRole("radio", { name: new RegExp(` ${shortDate(date)}$`) });
  await option.click();
  await option.waitFor({ state: "hidden" });
}

/** Each step's temperature and cloud must be in its row of the hourly table, on all eight days. */
async function compareWeatherRows(page: Page, place: ReferencePlace): Promise<boolean[]> {
  const { station, file, nodeIndex } = place;
  const { timezone } = station;
  const runTime = getRunTime(place);
  const lastDate = dateAt(runTime + FORECAST_DAYS * DAY, timezone);
  const matches: boolean[] = [];

  for (const date of datesFromTo(dateAt(runTime, timezone), lastDate)) {
    await selectDate(page, date);
    for (const { name, endStep, values } of file.fields) {
      const time = runTime + endStep * HOUR;
      const column = WEATHER_COLUMNS[name];
      if (!column || !contains(calendarDay(date, timezone), time)) continue;
      const row = page.getByLabel(`${clockText(time, timezone, true)}: Air`);
      const displayed = column.pattern.exec((await row.getAttribute("aria-label")) ?? "")?.[1];
      const expected = (values[nodeIndex] ?? NaN) + column.offset;
      matches.push(Math.abs(Number(displayed?.replace("−", "-")) - expected) <= DISPLAY_TOLERANCE);
    }
  }
  return matches;
}

export default async function checkScreens(referenceDirectory: string): Promise<Figure[]> {
  const files = readReferenceFiles(referenceDirectory);
  return [
    await checkTab(findReferencePlace(files, "Santa Cruz"), "surf", compareWaveTrains),
    await checkTab(findReferencePlace(files, "Biarritz"), "weather", compareWeatherRows),
  ];
}

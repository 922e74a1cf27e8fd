// Scores the tides API against tide tables published by hydrographic authorities.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { FastifyInstance } from "fastify";
import type { Position } from "@/geometry";
import type { Station } from "@/station";
import { allStations } from "@/stations/catalogue";
import { nearestStations } from "@/stations/nearest";
import type { TideEvent, TidesReply, TideTurn } from "@/tidesSchema";
import { dateAt, DAY, HOUR, MINUTE } from "@/time";
import { createDevServer } from "../../dev/server/createDevServer";
import { percentile, type Figure } from "../scorecard";

interface TideTable extends Position {
  name: string;
  authority: string;
  datum: string;
  events: TideEvent[];
}

interface Score {
  timeErrorsMin: number[];
  heightErrorsM: number[];
  missedCount: number;
  extraCount: number;
}

const MATCH_TOLERANCE = 3 * HOUR;
/** Heights above mean sea level or a land datum are not comparable with the served heights. */
const LOW_WATER_DATUMS = ["MLLW", "CD"];

function parseEvent({ time, height_m, type }: TideEvent): TideTurn {
  return { time: Date.parse(time), height_m, type };
}

async function fetchTurns(
  app: FastifyInstance,
  station: Station,
  from: string,
  to: string,
): Promise<TideTurn[]> {
  const url = `/stations/${station.id}/tides?from=${from}&to=${to}`;
  const response = await app.inject(url);
  if (response.statusCode !== 200) throw new Error(`GET ${url} returned ${response.body}`);
  return response.json<TidesReply>().tides.flatMap(({ events }) => events.map(parseEvent));
}

/** Matches each published event with the closest unmatched served event of the same type. */
async function scoreTable(app: FastifyInstance, table: TideTable): Promise<Score> {
  const [{ station }] = nearestStations(table, 1);
  const published = table.events.map(parseEvent);
  const start = published[0].time;
  const end = published[published.length - 1].time;
  const [from, to] = [start - DAY, end + DAY].map((time) => dateAt(time, station.timezone));
  const unmatched = new Set(await fetchTurns(app, station, from, to));

  const score: Score = { timeErrorsMin: [], heightErrorsM: [], missedCount: 0, extraCount: 0 };
  for (const expected of published) {
    const getTimeError = ({ time }: TideTurn): number => Math.abs(time - expected.time);
    const match = [...unmatched]
      .filter((turn) => turn.type === expected.type && getTimeError(turn) <= MATCH_TOLERANCE)
      .sort((a, b) => getTimeError(a) - getTimeError(b))
      .at(0);
    if (match) {
      unmatched.delete(match);
      score.timeErrorsMin.push(getTimeError(match) / MINUTE);
      score.heightErrorsM.push(Math.abs(match.height_m - expected.height_m));
    } else {
      score.missedCount += 1;
    }
  }
  score.extraCount = [...unmatched].filter(({ time }) => time >= start && time <= end).length;
  return score;
}

function isAlternating(turns: readonly TideTurn[]): boolean {
  return turns.slice(1).every((turn, index) => {
    const previous = turns[index];
    const [low, high] = turn.type === "HIGH" ? [previous, turn] : [turn, previous];
    return turn.type !== previous.type && turn.time > previous.time && high.height_m > low.height_m;
  });
}

async function checkAlternation(app: FastifyInstance): Promise<Figure> {
  const stationByGaugeId = new Map(
    allStations().flatMap((station) => (station.gauge ? [[station.gauge.id, station]] : [])),
  );
  const failingIds: string[] = [];
  for (const [gaugeId, station] of stationByGaugeId) {
    const turns = await fetchTurns(app, station, "2027-01-01", "2027-12-31");
    if (turns.length === 0 || !isAlternating(turns)) failingIds.push(gaugeId);
  }
  const gaugeCount = stationByGaugeId.size;
  return {
    name: "Gauges whose highs and lows alternate through 2027",
    measured: [`${gaugeCount - failingIds.length} of ${gaugeCount}`, ...failingIds].join(", not "),
    target: { text: "all", met: failingIds.length === 0 },
  };
}

function createLimitFigure(name: string, value: number, limit: number, unit = ""): Figure {
  const target = { text: `at most ${limit}${unit}`, met: value <= limit };
  return { name, measured: `${value}${unit}`, target };
}

function createPortFigure({ name, authority, datum }: TideTable, score: Score): Figure {
  const parts = [
    `median ${percentile(score.timeErrorsMin, 0.5)} min`,
    `95% within ${percentile(score.timeErrorsMin, 0.95)} min`,
    `${score.missedCount} missed`,
    `${score.extraCount} extra`,
  ];
  if (LOW_WATER_DATUMS.includes(datum)) {
    parts.push(`median ${percentile(score.heightErrorsM, 0.5).toFixed(2)} m`);
  }
  return { name: `${name} (${authority})`, measured: parts.join(", ") };
}

export default async function checkTides(referenceDirectory: string): Promise<Figure[]> {
  const directory = join(referenceDirectory, "tides");
  const tables: TideTable[] = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => JSON.parse(readFileSync(join(directory, fileName), "utf8")));

  const { app } = await createDevServer();
  const scores = await Promise.all(tables.map((table) => scoreTable(app, table)));
  const alternation = await checkAlternation(app);
  await app.close();

  const timeErrors = scores.flatMap((score) => score.timeErrorsMin);
  const mismatchCount = scores.reduce(
    (sum, score) => sum + score.missedCount + score.extraCount,
    0,
  );
  const eventCount = tables.flatMap((table) => table.events).length;
  return [
    ...tables.map((table, index) => createPortFigure(table, scores[index])),
    createLimitFigure("Median time error", percentile(timeErrors, 0.5), 4.5, " min"),
    createLimitFigure("95th percentile of time error", percentile(timeErrors, 0.95), 32, " min"),
    createLimitFigure(`Missed plus extra events, of ${eventCount}`, mismatchCount, 79),
    alternation,
  ];
}

import { relativeDay } from "@/dateText";
import { NO_DATA_MESSAGE, type Loaded } from "@/forecast/loaded";
import type { Tides } from "@/forecast/tideMonths";
import type { Format } from "@/settings/hooks/useFormat";
import type { Station } from "@/station";
import { coefficientBand, dayCoefficient, isAlmostTideless } from "@/tides/coefficient";
import { comingTurns } from "@/tides/curve";
import { NO_GAUGE_MESSAGE, TIDELESS_MESSAGE, turnName } from "@/tides/tideText";
import type { TideTurn } from "@/tidesSchema";
import { dateAt, type CalendarDay } from "@/time";

/** The message for each status in which a card has no tide times. */
export const PREVIEW_MESSAGES = {
  noGauge: NO_GAUGE_MESSAGE,
  tideless: TIDELESS_MESSAGE,
  loading: "Loading tides",
  offline: NO_DATA_MESSAGE,
  error: "Could not load the tides. Open the station to retry.",
};
export type MessageStatus = keyof typeof PREVIEW_MESSAGES;

export interface ReadyPreview {
  status: "ready";
  turns: readonly TideTurn[];
  nextTurns: readonly TideTurn[];
  coefficient: number | null;
}

/** The content of a station's card on Favourites and on the map. */
export type TidePreview = ReadyPreview | { status: MessageStatus };

export function getTidePreview(
  station: Station,
  { data: tides, state }: Pick<Loaded<Tides>, "data" | "state">,
  today: CalendarDay,
  now: number,
): TidePreview {
  if (!station.gauge) return { status: "noGauge" };
  if (isAlmostTideless((tides ?? station).meanSpringRange_m)) return { status: "tideless" };
  if (state === "loading") return { status: "loading" };
  if (!tides) return { status: state === "error" ? "error" : "offline" };
  return {
    status: "ready",
    turns: tides.turns,
    nextTurns: comingTurns(tides.turns, now),
    coefficient: dayCoefficient(tides.turns, today, tides.meanSpringRange_m),
  };
}

/** For example `{ title: "High tomorrow", time: "00:24", height: "0.40 m" }`. */
export function formatTurn(
  turn: TideTurn,
  today: CalendarDay,
  format: Format,
): { title: string; time: string; height: string } {
  const date = dateAt(turn.time, today.zone);
  const daySuffix = date === today.date ? "" : ` ${relativeDay(date, today.date)}`;
  return {
    title: turnName(turn) + daySuffix,
    time: format.time(turn.time, today.zone),
    height: format.tideHeight.text(turn.height_m),
  };
}

/** The sentences that a screen reader says for `preview`. */
export function describePreview(
  preview: TidePreview,
  today: CalendarDay,
  format: Format,
): string[] {
  if (preview.status !== "ready") return [PREVIEW_MESSAGES[preview.status]];
  const { nextTurns, coefficient } = preview;
  const sentences = nextTurns.map((turn) => {
    const { title, time, height } = formatTurn(turn, today, format);
    return `${title} ${time}, ${height}`;
  });
  if (coefficient === null) return sentences;
  return [...sentences, `Coefficient ${coefficient}, ${coefficientBand(coefficient)}`];
}

import { relativeDay } from "@/dateText";
import type { Format } from "@/settings/hooks/useFormat";
import type { Gauge, TideTurn } from "@/tidesSchema";
import { dateAt, type CalendarDay } from "@/time";

const DISTANT_GAUGE_KM = 10;

export const NO_GAUGE_MESSAGE = "No tide gauge near here";
export const TIDELESS_MESSAGE = "Almost no tide here";

export function turnName({ type }: TideTurn): string {
  return type === "HIGH" ? "High" : "Low";
}

export function isDistant(gauge: Gauge | null): gauge is Gauge {
  return gauge !== null && gauge.distance_km > DISTANT_GAUGE_KM;
}

/** " at Cascais", to follow any time that comes from a distant gauge; otherwise nothing. */
export function atGauge(gauge: Gauge | null): string {
  return isDistant(gauge) ? ` at ${gauge.name}` : "";
}

/** "Tides at Cascais, 40 km away". */
export function gaugeText(gauge: Gauge, format: Format): string {
  const isHere = format.distance.convert(gauge.distance_km) < 0.5;
  return `Tides at ${gauge.name}${isHere ? "" : `, ${format.distance.text(gauge.distance_km)} away`}`;
}

/** "10:21" on the day shown, "tomorrow 00:24" on any other. */
export function turnTime(turn: TideTurn, day: CalendarDay, today: string, format: Format): string {
  const date = dateAt(turn.time, day.zone);
  const time = format.time(turn.time, day.zone);
  return date === day.date ? time : `${relativeDay(date, today)} ${time}`;
}

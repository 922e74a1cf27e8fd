import type { Tides } from "@/forecast/tideMonths";
import type { Format } from "@/settings/hooks/useFormat";
import {
  isInconclusive,
  type CleanWindow,
  type Outlook,
  type RejectionReason,
} from "@/surf/cleanWindow";
import type { Hazard, HazardOnset } from "@/surf/hazards";
import { prevailingWind, type SurfDay } from "@/surf/surfWeek";
import { capitalised } from "@/text";
import { comingTurns } from "@/tides/curve";
import { atGauge, turnName, turnTime } from "@/tides/tideText";

const REASON_TEXTS: Record<RejectionReason, string> = {
  "no swell forecast": "There is no swell forecast to go by.",
  "no wind forecast": "There is no wind forecast to go by.",
  "no bearing": "The wind’s angle to this shore is unknown.",
  gale: "Gusts reach gale force.",
  "strong offshore": "Strong offshore wind can carry you out to sea.",
  flat: "There is too little swell.",
  "heading away": "The swell is heading away from this shore.",
  choppy: "The sea is mostly wind chop.",
  onshore: "The wind is onshore.",
  "cross-shore": "The wind is cross-shore.",
};

const HAZARD_NAMES: Record<Hazard, string> = {
  gale: "Gale-force gusts",
  "strong offshore": "Strong offshore wind",
};

interface TextContext {
  day: SurfDay;
  today: string;
  now: number;
  tides: Tides | null;
  tomorrowWindow: CleanWindow | null;
  format: Format;
}

function formatWindowTimes(window: CleanWindow, { day, now, format }: TextContext): string {
  if (window.start <= now) return `now, until ${format.time(window.end, day.zone)}`;
  if (window.start === day.start && window.end === day.end) return "all day";
  return format.span(window, day.zone);
}

/** "Low 10:21." for a turn within `window`, "Rising to high 16:30." for one after it. */
function describeTide(window: CleanWindow, context: TextContext): string | null {
  const { day, today, tides, format } = context;
  const turn = tides && comingTurns(tides.turns, window.start).at(0);
  if (!turn) return null;
  const direction = turn.type === "HIGH" ? "Rising to high" : "Falling to low";
  const name = turn.time < window.end ? turnName(turn) : direction;
  return `${name} ${turnTime(turn, day, today, format)}${atGauge(tides.gauge)}.`;
}

function describeLackOfDaylight({ day, tomorrowWindow, format }: TextContext): string[] {
  if (day.sun.daylight.length === 0) return ["The sun stays down all day."];
  const sentences = ["Too little daylight is left."];
  if (tomorrowWindow) sentences.push(`Try tomorrow ${format.span(tomorrowWindow, day.zone)}.`);
  return sentences;
}

export function describeOutlook(
  outlook: Outlook,
  context: TextContext,
): { title: string; sentences: string[] } {
  const { window, reason } = outlook;
  if (window) {
    const wind = capitalised(`${prevailingWind(window.hours).effect} wind.`);
    const tide = describeTide(window, context);
    return {
      title: `Cleanest ${formatWindowTimes(window, context)}`,
      sentences: tide ? [wind, tide] : [wind],
    };
  }
  return {
    title: isInconclusive(outlook) ? "Cleanest time unknown" : "No clean window",
    sentences: reason === "no daylight" ? describeLackOfDaylight(context) : [REASON_TEXTS[reason]],
  };
}

/** "Strong offshore wind from 13:00." */
export function describeHazard({ hazard, time }: HazardOnset, context: TextContext): string {
  const { day, now, format } = context;
  return `${HAZARD_NAMES[hazard]} ${time <= now ? "now" : `from ${format.time(time, day.zone)}`}.`;
}

import type { Tides } from "@/forecast/tideMonths";
import type { Format } from "@/settings/hooks/useFormat";
import type { CleanWindow, Outlook, Spoiler } from "@/surf/cleanWindow";
import { prevailingWind, type SurfDay } from "@/surf/surfWeek";
import { capitalised } from "@/text";
import { comingTurns } from "@/tides/curve";
import { atGauge, turnName, turnTime } from "@/tides/tideText";
import { dateAt } from "@/time";

const SPOILERS: Record<Spoiler, string> = {
  "no waves forecast": "There is no swell forecast to go by.",
  "no wind forecast": "There is no wind forecast to go by.",
  gale: "The wind reaches gale force.",
  "strong offshore": "Strong offshore wind can carry you out to sea.",
  flat: "There is too little swell.",
  "heading away": "The swell is heading away from this shore.",
  choppy: "Wind sea and chop outweigh the swell.",
  onshore: "Onshore wind roughens the waves.",
  "cross-shore": "Cross-shore wind roughens the waves.",
  "no bearing": "The wind is not light, and its angle to this shore is unknown.",
};

interface Setting {
  day: SurfDay;
  tides: Tides | null;
  now: number;
  format: Format;
}

/** "Low 10:21" for a turn within the window, "Rising to high 16:30" for one after it. */
function tideText(window: CleanWindow, { day, tides, now, format }: Setting): string {
  const turn = tides && comingTurns(tides.turns, window.start).at(0);
  if (!turn) return "";
  const approach = turn.type === "HIGH" ? "Rising to high" : "Falling to low";
  const time = turnTime(turn, day, dateAt(now, day.zone), format);
  return ` ${turn.time < window.end ? turnName(turn) : approach} ${time}${atGauge(tides.gauge)}.`;
}

export function windowText(outlook: Outlook, setting: Setting): { title: string; reason: string } {
  const { day, now, format } = setting;
  if (outlook.window) {
    const { window } = outlook;
    const when =
      window.start > now
        ? format.span(window, day.zone)
        : `now, until ${format.time(window.end, day.zone)}`;
    const wind = capitalised(`${prevailingWind(window.hours).effect} wind.`);
    return { title: `Cleanest ${when}`, reason: wind + tideText(window, setting) };
  }
  if (outlook.reason !== "dark") {
    return { title: "No clean window", reason: SPOILERS[outlook.reason] };
  }
  return day.sun.daylight.length > 0
    ? { title: "No clean window", reason: "There is too little daylight left." }
    : { title: "No clean window", reason: "The sun stays down all day." };
}

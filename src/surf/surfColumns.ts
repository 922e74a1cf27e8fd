import type { Tides } from "@/forecast/tideMonths";
import { compassPoint } from "@/geometry";
import type { Format } from "@/settings/hooks/useFormat";
import { isRiseOrSet } from "@/sky/skyEvent";
import { trainTone } from "@/surf/seaText";
import type { SurfHour } from "@/surf/surfHour";
import type { SurfDay } from "@/surf/surfWeek";
import type { Train } from "@/surf/swells";
import { windPhrase, windTone, windWord } from "@/surf/windText";
import { capitalised, DASH } from "@/text";
import { turnsIn } from "@/tides/curve";
import { atGauge, turnName } from "@/tides/tideText";
import { unitColumn, type Column } from "@/ui/hourly/columns";
import type { Marker } from "@/ui/hourly/lines";

/** On a day of wind sea alone, its period and direction fill the columns that would be dashes. */
export function surfColumns(format: Format, windSeaOnly: boolean): Column<SurfHour>[] {
  const trainOf = (hour: SurfHour): Train | null =>
    windSeaOnly ? (hour.trains.at(0) ?? null) : hour.lead;
  const [main, lesser] = [{ strong: true }, { tone: "quiet" as const }];
  return [
    unitColumn("Total", format.height, 35, (hour) => hour.total_m, windSeaOnly ? main : lesser),
    unitColumn("Swell", format.height, 37, (hour) => hour.swell_m, windSeaOnly ? lesser : main),
    unitColumn("Period", format.period, 44, (hour) => trainOf(hour)?.period_s ?? null, main),
    {
      title: "From",
      width: 58,
      cell(hour) {
        const train = trainOf(hour);
        if (!train) return { text: DASH };
        return {
          text: compassPoint(train.dir_deg),
          from: train.dir_deg,
          markTone: trainTone(train),
        };
      },
    },
    {
      title: "Wind",
      unit: format.speed.symbol,
      width: 57,
      cell: ({ wind }) => ({
        text: format.speed.number(wind.kph),
        tone: windTone(wind),
        strong: true,
        from: wind.from_deg,
        note: windWord(wind, "short"),
      }),
      spoken: ({ wind }) => windPhrase(wind, format),
    },
  ];
}

export function surfMarkers(day: SurfDay, tides: Tides | null, format: Format): Marker[] {
  const sun = day.sun.events.filter(isRiseOrSet).map(({ kind, time }): Marker => ({
    time,
    icon: kind === "sunrise" ? "weather-sunset-up" : "weather-sunset-down",
    tone: "caution",
    text: `${capitalised(kind)} ${format.time(time, day.zone)}`,
  }));
  const turns = turnsIn(tides?.turns ?? [], day).map((turn): Marker => ({
    time: turn.time,
    icon: turn.type === "HIGH" ? "arrow-collapse-up" : "arrow-collapse-down",
    tone: "tide",
    text: `${turnName(turn)} ${format.time(turn.time, day.zone)}, ${format.tideHeight.text(turn.height_m)}${atGauge(tides?.gauge ?? null)}`,
  }));
  return [...sun, ...turns];
}

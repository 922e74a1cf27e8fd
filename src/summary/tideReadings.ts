import type { Summary } from "@/summary/hooks/useSummary";
import { MISSING_READING, type Reading } from "@/summary/reading";
import { capitalised, DASH } from "@/text";
import { coefficientBand, dayCoefficient, isAlmostTideless } from "@/tides/coefficient";
import { comingTurns } from "@/tides/curve";
import { atGauge, NO_GAUGE_MESSAGE, TIDELESS_MESSAGE, turnName, turnTime } from "@/tides/tideText";

const NO_GAUGE_READING: Reading = { value: DASH, detail: NO_GAUGE_MESSAGE };

export function getNextTideReading(summary: Summary): Reading {
  const { station, day, today, isToday, focusTime, format } = summary;
  const tides = summary.tides.data;
  if (!station.gauge) return NO_GAUGE_READING;
  if (!tides) return MISSING_READING;
  if (isAlmostTideless(tides.meanSpringRange_m)) return { value: TIDELESS_MESSAGE };

  const [nextTurn, followingTurn] = comingTurns(tides.turns, focusTime);
  const details = [format.tideHeight.text(nextTurn.height_m)];
  if (followingTurn) {
    const followingTime = turnTime(followingTurn, day, today, format);
    details.push(`then ${turnName(followingTurn).toLowerCase()} ${followingTime}`);
  }
  return {
    title: isToday ? undefined : "First tide after midday",
    value: `${turnName(nextTurn)} ${turnTime(nextTurn, day, today, format)}`,
    suffix: atGauge(tides.gauge).trim(),
    detail: details.join(", "),
  };
}

export function getCoefficientReading({ station, day, tides: { data: tides } }: Summary): Reading {
  if (!station.gauge) return NO_GAUGE_READING;
  if (!tides) return MISSING_READING;
  if (isAlmostTideless(tides.meanSpringRange_m)) return { value: DASH, detail: TIDELESS_MESSAGE };

  const coefficient = dayCoefficient(tides.turns, day, tides.meanSpringRange_m);
  if (coefficient === null) return MISSING_READING;
  return { value: String(coefficient), detail: capitalised(coefficientBand(coefficient)) };
}

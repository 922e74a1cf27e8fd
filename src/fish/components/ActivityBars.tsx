import type { ReactElement } from "react";
import { clockHoursOf, MAX_ACTIVITY } from "@/fish/activity";
import type { FishDay } from "@/fish/fishDay";
import { useFormat } from "@/settings/hooks/useFormat";
import { useSunDay } from "@/sky/hooks/useSunDay";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { useTouchedTime } from "@/tides/hooks/useTouchedTime";
import { contains, DAY, HOUR, overlaps, type Span } from "@/time";
import { type Bar, Bars } from "@/ui/charts/Bars";
import { Scrubber } from "@/ui/charts/Scrubber";
import { AXIS_HOURS } from "@/ui/charts/TimeAxis";
import { Strong, Text } from "@/ui/Text";

/** The chart has one bar per clock hour, also on a 23- or 25-hour day. */
const CHART_DOMAIN = { start: 0, end: DAY };
const OPACITY = { high: 1, medium: 0.62, low: 0.3 };

export function ActivityBars({ fish: { hourly, majors } }: { fish: FishDay }): ReactElement {
  const format = useFormat();
  const { station, day, isToday, focusTime } = useOpenStation();
  const { night } = useSunDay(station, day);
  const [touchedTime, handleScrub] = useTouchedTime(CHART_DOMAIN);
  const touchedHour = touchedTime === null ? null : Math.floor(touchedTime / HOUR);

  const hourSpans = clockHoursOf(day);
  const minActivity = Math.min(...hourly);
  const maxActivity = Math.max(...hourly);
  const getOpacity = (span: Span, hour: number): number => {
    if (touchedHour !== null) return hour === touchedHour ? OPACITY.high : OPACITY.low;
    if (majors.some((major) => overlaps(major, span))) return OPACITY.high;
    return hourly[hour] > minActivity ? OPACITY.medium : OPACITY.low;
  };
  const bars = hourSpans.map((span, hour): Bar => {
    const duration = span.end - span.start;
    const hasLabel = AXIS_HOURS.includes(hour) && (format.clock24 || hour % 6 === 0);
    return {
      value: duration > 0 ? hourly[hour] : null,
      opacity: getOpacity(span, hour),
      label: hasLabel ? format.hour(hour) : undefined,
      night: night.some((nightSpan) => contains(nightSpan, span.start + duration / 2)),
      now: isToday && contains(span, focusTime) ? (focusTime - span.start) / duration : undefined,
    };
  });

  const rangeText = `Hourly activity: ${minActivity} to ${maxActivity} out of ${MAX_ACTIVITY}`;
  const peakTimes = hourSpans
    .filter((_, hour) => hourly[hour] === maxActivity)
    .map(({ start }) => format.time(start, day.zone));

  return (
    <>
      <Scrubber onScrub={handleScrub}>
        <Bars
          bars={bars}
          max={MAX_ACTIVITY}
          tone="fish"
          height={176}
          summary={`${rangeText}, highest at ${peakTimes.join(", ")}.`}
        />
      </Scrubber>
      <Text variant="caption" tone="quiet" style={{ marginTop: 6 }}>
        {touchedHour === null || bars[touchedHour].value === null ? (
          rangeText
        ) : (
          <Strong>
            {format.span(hourSpans[touchedHour], day.zone)}: activity {hourly[touchedHour]}
          </Strong>
        )}
      </Text>
    </>
  );
}

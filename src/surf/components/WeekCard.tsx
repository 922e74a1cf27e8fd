import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { WeekDay } from "@/surf/components/WeekDay";
import { WeekHeading } from "@/surf/components/WeekHeading";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { summariseWeek } from "@/surf/weekSummary";
import { Card } from "@/ui/Card";
import { GUTTER, TOUCH_TARGET } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";
import { useTheme } from "@/ui/useTheme";

export function WeekCard({ view }: { view: SurfView }): ReactElement {
  const { week, outlooks, today, chooseDate } = view;
  const summaries = useMemo(() => summariseWeek(week, outlooks), [week, outlooks]);
  const selectedIndex = week.indexOf(view.day);
  const dayWidth = TOUCH_TARGET * useTheme().textScale;
  const cardWidth = useColumn().width - 2 * GUTTER;

  // The strip overflows on a narrow screen, and the date picker can select an off-screen day.
  const scrollView = useRef<ScrollView>(null);
  const centredOffset = Math.max(0, (selectedIndex + 0.5) * dayWidth - cardWidth / 2);
  useEffect(() => {
    if (week.length * dayWidth > cardWidth) scrollView.current?.scrollTo({ x: centredOffset });
  }, [week.length, dayWidth, cardWidth, centredOffset]);

  return (
    <Card flush testID="surf-week">
      <WeekHeading summaries={summaries} today={today} />
      <ScrollView
        ref={scrollView}
        horizontal
        role="radiogroup"
        aria-label="Day"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {summaries.map((summary, index) => (
          <WeekDay
            key={summary.day.date}
            summary={summary}
            width={dayWidth}
            isSelected={index === selectedIndex}
            onSelect={chooseDate}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexGrow: 1, paddingHorizontal: 3, paddingBottom: 4 },
});

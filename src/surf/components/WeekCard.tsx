import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { relativeDay } from "@/dateText";
import { useFormat } from "@/settings/hooks/useFormat";
import { WeekDay } from "@/surf/components/WeekDay";
import type { SurfView } from "@/surf/hooks/useSurfView";
import { bestDay, biggestSea } from "@/surf/surfWeek";
import { Card } from "@/ui/Card";
import { Legend } from "@/ui/charts/Legend";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";

// A week of ripples should look small.
const LEAST_SCALE_M = 1.5;

export function WeekCard({ view }: { view: SurfView }): ReactElement {
  const { week, outlooks, today, chooseDate } = view;
  const format = useFormat();
  const seas = week.map((day) => biggestSea(day.daytime));
  const scale_m = Math.max(LEAST_SCALE_M, ...seas.map((sea) => sea?.height_m ?? 0));
  const best = bestDay(outlooks);
  const shows = (what: string): boolean => seas.some((sea) => sea?.shows === what);

  return (
    <Card flush>
      <Row spread wrap style={styles.head}>
        <Row gap={4} style={styles.verdict}>
          {best !== null && <Icon name="check-decagram" tone="good" size={16} />}
          <Text
            variant="caption"
            weight="semibold"
            role="heading"
            aria-level={2}
            style={styles.verdict}
          >
            {best === null ? "The week" : `Best ${relativeDay(week[best].date, today)}`}
          </Text>
        </Row>
        <Row wrap gap={10} style={styles.verdict}>
          {shows("swell") && <Legend tone="swell" text={`Swell, ${format.height.symbol}`} />}
          {shows("total") && (
            <Legend
              tone="quiet"
              icon="circle-outline"
              text={`Total sea, ${format.height.symbol}`}
            />
          )}
        </Row>
      </Row>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Day"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {week.map((day, at) => (
          <WeekDay
            key={day.date}
            day={day}
            sea={seas[at]}
            window={outlooks[at].window}
            scale_m={scale_m}
            isToday={day.date === today}
            isBest={at === best}
            isChosen={day === view.day}
            onChoose={chooseDate}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 4 },
  verdict: { flexShrink: 1 },
  days: { flexGrow: 1, paddingHorizontal: 3, paddingBottom: 4 },
});

import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { stationPath } from "@/stations/stationPath";
import { ReadingView } from "@/summary/components/ReadingView";
import { evaluateMeasure } from "@/summary/evaluateMeasure";
import type { Summary } from "@/summary/hooks/useSummary";
import type { Measure } from "@/summary/measures";
import { DASH } from "@/text";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { themedSheet } from "@/ui/useTheme";

interface Props {
  measure: Measure;
  summary: Summary;
  compact: boolean;
}

export function SummaryTile({ measure, summary, compact }: Props): ReactElement {
  const styles = useSheet();
  const { reading, request } = evaluateMeasure(measure, summary);
  const title = reading.title ?? measure.title;
  const isLoading = request?.state === "loading";
  const spokenValue =
    reading.value === DASH ? "no value" : `${reading.value} ${reading.suffix ?? ""}`.trim();

  return (
    <Touchable
      label={[title, spokenValue, reading.detail].filter(Boolean).join(", ")}
      onPress={() => router.navigate(stationPath(summary.station.id, `info/${measure.id}`))}
      style={styles.tile}
    >
      <Row gap={5}>
        {!compact && <Icon name={measure.icon} tone={measure.tone} size={17} />}
        <Text variant="caption" weight="semibold" tone="quiet" style={styles.title}>
          {title}
        </Text>
      </Row>
      {isLoading ? (
        <View role="progressbar" aria-label="Loading" style={styles.skeleton} />
      ) : (
        <ReadingView reading={reading} tone={measure.tone} compact={compact} />
      )}
    </Touchable>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: "flex-start",
    minHeight: 82,
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 11,
    borderRadius: GUTTER,
    backgroundColor: colours.card,
  },
  title: { flex: 1 },
  skeleton: {
    width: "60%",
    height: 44,
    marginTop: 8,
    borderRadius: 8,
    backgroundColor: colours.line,
  },
}));

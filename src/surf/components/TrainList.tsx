import type { ReactElement } from "react";
import { View } from "react-native";
import { compassPoint } from "@/geometry";
import { useFormat } from "@/settings/hooks/useFormat";
import { powerText, trainName, trainTone } from "@/surf/seaText";
import type { SurfHour } from "@/surf/surfHour";
import { FlowArrow } from "@/ui/FlowArrow";
import { Fill, Row } from "@/ui/Row";
import { Strong, Text } from "@/ui/Text";
import { useColumn } from "@/ui/useColumn";
import { themedSheet, useTheme } from "@/ui/useTheme";
import { wavePower } from "@/waves";

/** An hour's swells and wind sea, each with its share of the power. */
export function TrainList({ hour: { trains, swell_m } }: { hour: SurfHour }): ReactElement {
  const styles = useSheet();
  const { colours } = useTheme();
  const { narrow } = useColumn();
  const { height, period } = useFormat();
  const totalPower = trains.reduce((sum, train) => sum + wavePower(train), 0);

  if (trains.length === 0) {
    return (
      <Text tone="quiet">
        {swell_m === null ? "No swell forecast for this hour." : "No swell and no wind sea."}
      </Text>
    );
  }
  return (
    <>
      {trains.map((train, at) => (
        <Row key={at} accessible gap={10}>
          <FlowArrow from={train.dir_deg} tone={trainTone(train)} size={22} />
          <Fill>
            <Row spread>
              <Text style={styles.words}>
                <Strong>{`${height.text(train.height_m)}, ${period.text(train.period_s)}`}</Strong>
                {` from ${compassPoint(train.dir_deg)} ${train.dir_deg}°`}
              </Text>
              {!narrow && (
                <View style={styles.track}>
                  <View
                    style={{
                      flex: wavePower(train) / totalPower || 0,
                      backgroundColor: colours[trainTone(train)],
                    }}
                  />
                </View>
              )}
            </Row>
            <Row spread wrap>
              <Text
                variant="caption"
                tone={train.role === "heading away" ? "caution" : "quiet"}
                style={styles.words}
              >
                {trainName(train)}
                {train.role === "heading away" && " from this shore"}
              </Text>
              <Text variant="caption" tone="quiet">
                {powerText(train)}
              </Text>
            </Row>
          </Fill>
        </Row>
      ))}
    </>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  words: { flexShrink: 1 },
  track: {
    flexDirection: "row",
    width: 52,
    height: 6,
    borderRadius: 3,
    overflow: "hidden",
    backgroundColor: colours.line,
  },
}));

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface Props {
  label: string;
  value: string;
  /** Rendered beside `value`. */
  accessory?: ReactNode;
  detail?: string;
}

/** The primary value of a screen, in large type. */
export function Headline({ label, value, accessory, detail }: Props): ReactElement {
  return (
    <View accessible>
      <Text tone="quiet">{label}</Text>
      <Row wrap>
        <Text variant="answer">{value}</Text>
        {accessory}
      </Row>
      {detail ? <Text tone="quiet">{detail}</Text> : null}
    </View>
  );
}

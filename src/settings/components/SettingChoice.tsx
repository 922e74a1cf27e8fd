import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { changeSettings, useSettings, type Settings } from "@/settings/hooks/useSettings";
import { Row } from "@/ui/Row";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";

interface Props<Name extends keyof Settings> {
  name: Name;
  label: string;
  /** What else the choice changes. */
  note?: string;
  options: readonly { value: Settings[Name]; label: string }[];
}

export function SettingChoice<Name extends keyof Settings>({
  name,
  label,
  note,
  options,
}: Props<Name>): ReactElement {
  const chosen = useSettings()[name];
  return (
    <View style={styles.choice}>
      <Row spread wrap>
        <Text weight="semibold">{label}</Text>
        {note !== undefined && (
          <Text variant="caption" tone="quiet">
            {note}
          </Text>
        )}
      </Row>
      <Segmented
        label={label}
        options={options}
        value={chosen}
        onChange={(value) => changeSettings({ [name]: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: 4 } });

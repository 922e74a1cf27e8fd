import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { themedSheet } from "@/ui/useTheme";

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

export function Segmented<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useSheet();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth: `${99 / options.length}%` },
              chosen && styles.chosen,
            ]}
          >
            <Text weight={chosen ? "semibold" : "regular"}>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: 14,
    backgroundColor: colours.line,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 4,
    borderRadius: 14,
    borderWidth: 3,
    borderColor: colours.line,
  },
  chosen: { backgroundColor: colours.card },
}));

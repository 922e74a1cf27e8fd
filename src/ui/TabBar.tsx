import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { tint } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { themedSheet } from "@/ui/useTheme";

export interface TabItem {
  /** The route file's name. */
  name: string;
  title: string;
  icon: IconName;
}

interface Props {
  tabs: readonly TabItem[];
  active: string;
  onChoose(name: string): void;
}

export function TabBar({ tabs, active, onChoose }: Props): ReactElement {
  const styles = useSheet();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ name, title, icon }) => {
        const selected = name === active;
        const tone = selected ? "action" : "quiet";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            label={title}
            onPress={() => onChoose(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={icon} tone={tone} size={24} />
            </View>
            <Text variant="axis" weight="semibold" tone={tone}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  tab: { flex: 1, alignItems: "center", gap: 1, paddingVertical: 6 },
  pill: {
    width: 52,
    height: 30,
    borderRadius: 15,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  selected: { backgroundColor: tint(colours.action) },
}));

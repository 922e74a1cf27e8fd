import { useNavigationState } from "expo-router/react-navigation";
import { Activity, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { stationTab } from "@/station-view/stationTabs";
import { CrashGuard } from "@/ui/CrashGuard";
import { Icon } from "@/ui/Icon";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { CARD_GAP, GUTTER } from "@/ui/theme";

/** A tab that is out of sight keeps its place, but neither fetches nor holds up the one in view. */
export function TabScreen({ name, children }: { name: string; children: ReactNode }): ReactElement {
  // Not useIsFocused: the tab must stay drawn while a pushed screen slides over it.
  const selected = useNavigationState(({ routes, index }) => routes[index].name === name);
  const tab = stationTab(name);
  return (
    <Activity mode={selected ? "visible" : "hidden"}>
      <Fill>
        {tab.underMore && (
          <Row style={styles.title}>
            <Icon name={tab.icon} tone="action" />
            <Text variant="title" role="heading" aria-level={2}>
              {tab.title}
            </Text>
          </Row>
        )}
        <CrashGuard>{children}</CrashGuard>
      </Fill>
    </Activity>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: GUTTER + 2, paddingBottom: CARD_GAP },
});

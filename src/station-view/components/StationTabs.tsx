import { useSegments } from "expo-router";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StationHeader } from "@/station-view/components/StationHeader";
import { TabScreen } from "@/station-view/components/TabScreen";
import { STATION_TABS, stationTab } from "@/station-view/stationTabs";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Fill } from "@/ui/Row";
import { TabBar } from "@/ui/TabBar";

const BAR_TABS = STATION_TABS.filter((tab) => !tab.underMore);

function renderBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const tab = stationTab(state.routes[state.index].name);
  return (
    <TabBar
      tabs={BAR_TABS}
      active={tab.underMore ? "more" : tab.name}
      onChoose={navigation.navigate}
    />
  );
}

function OpenTabHeader(): ReactElement {
  const { station } = useOpenStation();
  const segments: string[] = useSegments();
  return (
    <StationHeader
      station={station}
      withMonths={stationTab(segments[segments.length - 1]).hasMonthTable === true}
    />
  );
}

export function StationTabs(): ReactElement {
  return (
    <Fill>
      <OpenTabHeader />
      <Tabs
        backBehavior="none"
        tabBar={renderBar}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <TabScreen name={route.name}>{children}</TabScreen>}
      />
    </Fill>
  );
}

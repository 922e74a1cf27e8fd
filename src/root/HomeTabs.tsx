import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { guardScreen } from "@/ui/CrashGuard";
import { TabBar, type TabItem } from "@/ui/TabBar";

const HOME_TABS: readonly TabItem[] = [
  { name: "index", title: "Favourites", icon: "star-outline" },
  { name: "map", title: "Map", icon: "map-outline" },
  { name: "settings", title: "Settings", icon: "cog-outline" },
];

function renderBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      tabs={HOME_TABS}
      active={state.routes[state.index].name}
      onChoose={navigation.navigate}
    />
  );
}

export function HomeTabs(): ReactElement {
  return (
    <Tabs tabBar={renderBar} screenOptions={{ headerShown: false }} screenLayout={guardScreen} />
  );
}

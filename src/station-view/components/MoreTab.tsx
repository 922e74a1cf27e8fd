import { router } from "expo-router";
import type { ReactElement } from "react";
import { STATION_TABS } from "@/station-view/stationTabs";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { stationPath } from "@/stations/stationPath";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { SectionedScroll } from "@/ui/sections/SectionedScroll";

export function MoreTab(): ReactElement {
  const { station } = useOpenStation();
  const sections = STATION_TABS.filter((tab) => tab.underMore).map(
    ({ name, title, icon, underMore }) => ({
      title,
      content: (
        <Card flush>
          <ListRow
            icon={icon}
            title={title}
            detail={underMore}
            onPress={() => router.navigate(stationPath(station.id, name))}
          />
        </Card>
      ),
    }),
  );
  return <SectionedScroll sections={sections} />;
}

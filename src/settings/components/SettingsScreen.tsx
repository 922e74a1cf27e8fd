import { router } from "expo-router";
import type { ReactElement } from "react";
import { UnitsCard } from "@/settings/components/UnitsCard";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Page } from "@/ui/Page";

export function SettingsScreen(): ReactElement {
  return (
    <Page root title="Settings">
      <UnitsCard />
      <Card flush>
        <ListRow
          icon="help-circle-outline"
          title="Help"
          detail="How to read each tab"
          onPress={() => router.navigate("/help")}
        />
        <ListRow
          icon="message-text-outline"
          title="Send suggestion"
          detail="Tell us what is wrong or missing"
          onPress={() => router.navigate("/suggest")}
        />
        <ListRow
          icon="information-outline"
          title="About"
          detail="Version, privacy and data credits"
          onPress={() => router.navigate("/about")}
        />
      </Card>
    </Page>
  );
}

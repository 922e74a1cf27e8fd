import { router } from "expo-router";
import type { ReactElement } from "react";
import { HELP_GROUPS } from "@/help/helpTopics";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Page } from "@/ui/Page";

export function HelpScreen(): ReactElement {
  return (
    <Page title="Help">
      {HELP_GROUPS.map((group) => (
        <Card key={group.title} flush title={group.title}>
          {group.topics.map(({ id, title, icon }) => (
            <ListRow
              key={id}
              icon={icon}
              title={title}
              onPress={() => router.navigate(`/help/${id}`)}
            />
          ))}
        </Card>
      ))}
    </Page>
  );
}

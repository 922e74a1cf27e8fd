import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { HELP_TOPICS } from "@/help/helpTopics";
import { Card } from "@/ui/Card";
import { Page } from "@/ui/Page";
import { PageNotFound } from "@/ui/PageNotFound";
import { RichText } from "@/ui/RichText";

export function HelpTopicScreen(): ReactElement {
  const params = useLocalSearchParams<{ topic: string }>();
  const topic = HELP_TOPICS.find(({ id }) => id === params.topic);
  if (!topic) return <PageNotFound />;
  return (
    <Page title={topic.title}>
      <Card>
        <RichText markdown={topic.body} />
      </Card>
    </Page>
  );
}

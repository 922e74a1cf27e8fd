import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/ui/Button";
import { Page } from "@/ui/Page";
import { StateCard } from "@/ui/StateCard";

/** Where a link to something unknown lands. */
export function DeadEnd({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Page title="Foreshore">
      <StateCard icon="map-marker-question-outline" title={title} text={text}>
        <Button
          kind="filled"
          icon="magnify"
          label="Find a station"
          onPress={() => router.dismissTo("/")}
        />
      </StateCard>
    </Page>
  );
}

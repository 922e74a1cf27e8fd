import type { ReactElement } from "react";
import type { Loaded } from "@/forecast/loaded";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";

interface Props {
  loaded: Loaded<unknown>;
  text: string;
}

export function RetryBanner({ loaded, text }: Props): ReactElement {
  return (
    <Banner icon="alert-circle-outline" tone="warning" text={text}>
      <Button
        kind="plain"
        label="Retry"
        disabled={loaded.fetching}
        onPress={() => loaded.refresh()}
      />
    </Banner>
  );
}

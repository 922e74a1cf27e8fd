import { router } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "@/ui/IconButton";

function goBack(): void {
  // A link can open a screen with nothing behind it.
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton(): ReactElement {
  return <IconButton icon="chevron-left" label="Back" onPress={goBack} />;
}

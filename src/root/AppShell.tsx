import { Stack } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { Themed } from "@/root/Themed";
import { useStartup } from "@/root/useStartup";
import { useSaveFailed } from "@/storage";
import { guardScreen } from "@/ui/CrashGuard";
import { ToastHost } from "@/ui/ToastHost";
import { showToast } from "@/ui/useToast";

// From iOS 26 the back gesture covers the whole screen by default, and would capture chart drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function AppShell(): ReactElement | null {
  const ready = useStartup();
  const saveFailed = useSaveFailed();

  useEffect(() => {
    if (saveFailed)
      showToast("Could not save to this phone. Free some space and Foreshore will try again.");
  }, [saveFailed]);

  if (!ready) return null;
  return (
    <Themed>
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={guardScreen} />
      <ToastHost />
    </Themed>
  );
}

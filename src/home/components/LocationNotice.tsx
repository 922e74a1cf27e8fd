import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { DismissibleBanner } from "@/home/components/DismissibleBanner";

const NOTICES = {
  locating: { icon: "crosshairs-gps", tone: "action", text: "Finding your position…" },
  denied: {
    icon: "crosshairs-off",
    tone: "caution",
    text: "Location access is off. Tap Near me to allow it, or search by name.",
  },
  timeout: {
    icon: "crosshairs-question",
    tone: "caution",
    text: "Finding you is taking too long. Try again, or search by name.",
  },
  unavailable: {
    icon: "crosshairs-question",
    tone: "caution",
    text: "Could not find you. Switch location on, or search by name.",
  },
} as const;

interface Props {
  status: keyof typeof NOTICES;
  onDismiss(): void;
}

export function LocationNotice({ status, onDismiss }: Props): ReactElement {
  const notice = NOTICES[status];
  // The banner's `aria-live` has no effect on iOS.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);
  return (
    <DismissibleBanner {...notice} dismissLabel="Close location notice" onDismiss={onDismiss} />
  );
}

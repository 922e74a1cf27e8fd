import { AccessibilityInfo } from "react-native";
import { proxy, ref, useSnapshot } from "valtio";
import { SECOND } from "@/time";

interface Toast {
  text: string;
  action?: { label: string; run(): void };
}

const toastState = proxy<{ toast: Toast | null }>({ toast: null });
let timer: ReturnType<typeof setTimeout> | undefined;

export function useToast(): Toast | null {
  return useSnapshot(toastState).toast;
}

export function hideToast(): void {
  clearTimeout(timer);
  toastState.toast = null;
}

export function showToast(text: string, action?: Toast["action"]): void {
  clearTimeout(timer);
  toastState.toast = ref({ text, action });
  timer = setTimeout(hideToast, (action ? 8 : 4) * SECOND);
  AccessibilityInfo.announceForAccessibility(text);
}

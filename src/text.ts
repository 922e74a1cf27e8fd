import { roundTo } from "@/numbers";

/** Stands wherever a value is missing. */
export const DASH = "–";

export function numberText(value: number | null, decimals = 0): string {
  return value === null ? DASH : roundTo(value, decimals).toFixed(decimals).replace("-", "−");
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

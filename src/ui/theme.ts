const LIGHT = {
  page: "#F2F5F8",
  card: "#FFFFFF",
  line: "#D9E1E8",
  text: "#0C1F2E",
  quiet: "#4A5F70",
  action: "#0B62A8",
  onAction: "#FFFFFF",
  tide: "#0B62A8",
  swell: "#08737D",
  fish: "#A84B06",
  good: "#14703A",
  caution: "#7D5800",
  warning: "#B3362B",
  now: "#D12F5A",
  night: "#EDF1F6",
  land: "#EADFC6",
};

const DARK: Colours = {
  page: "#07131D",
  card: "#112434",
  line: "#263C4F",
  text: "#EAF2F8",
  quiet: "#9DB2C3",
  action: "#62B4F5",
  onAction: "#07131D",
  tide: "#62B4F5",
  swell: "#3CCAD3",
  fish: "#F5A84B",
  good: "#5AD48A",
  caution: "#E6C453",
  warning: "#FF8F82",
  now: "#FF6F91",
  night: "#0B1A27",
  land: "#4A4430",
};

export const PALETTES = { light: LIGHT, dark: DARK };
export type Colours = typeof LIGHT;
export type Tone = keyof Colours;

export interface Theme {
  dark: boolean;
  colours: Colours;
  /** The user's text size, 1 by default. */
  textScale: number;
}

/** Page margins, card padding and card corners. */
export const GUTTER = 16;
export const CARD_GAP = 10;
export const TOUCH_TARGET = 44;
export const MAX_COLUMN_WIDTH = 560;

export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};
export type Weight = keyof typeof FONTS;

// Type that is already large grows less with the user's text size, as the platforms' own does.
const TYPE = {
  hero: { size: 40, line: 46, weight: "bold", maxScale: 1.3 },
  answer: { size: 28, line: 34, weight: "bold", maxScale: 1.5 },
  title: { size: 19, line: 24, weight: "semibold", maxScale: 1.7 },
  heading: { size: 16, line: 22, weight: "semibold", maxScale: 2 },
  body: { size: 15, line: 21, weight: "regular", maxScale: 2 },
  caption: { size: 13, line: 18, weight: "regular", maxScale: 2 },
  axis: { size: 12, line: 16, weight: "regular", maxScale: 1 },
} as const;
export type Variant = keyof typeof TYPE;

export function typeStyle(
  variant: Variant,
  textScale: number,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { size, line, weight, maxScale } = TYPE[variant];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily: FONTS[weight], fontSize: size * scale, lineHeight: line * scale };
}

/** A faint ground on which text of the same colour keeps its 4.5:1 contrast. */
export function tint(colour: string): string {
  return `${colour}1A`;
}

import type { ReactElement, ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from "react-native";
import { FONTS, typeStyle, type Tone, type Variant, type Weight } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  weight?: Weight;
  /** Tabular figures. They widen hyphens, so use them on numbers only. */
  numeric?: boolean;
}

/** The theme applies the user's text size, so that layouts can respond to the same figure. */
export function Text({
  variant = "body",
  tone = "text",
  weight,
  numeric,
  style,
  ...rest
}: Props): ReactElement {
  const look = [useVariants()[variant], useTones()[tone], weight && styles[weight]];
  return (
    <NativeText
      allowFontScaling={false}
      {...rest}
      style={[look, numeric && styles.numeric, style]}
    />
  );
}

/** Emphasis inside a Text, at that text's size. */
export function Strong({
  tone = "text",
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}): ReactElement {
  return <NativeText style={[styles.semibold, useTones()[tone]]}>{children}</NativeText>;
}

const useVariants = themedSheet(({ textScale }) => ({
  hero: typeStyle("hero", textScale),
  answer: typeStyle("answer", textScale),
  title: typeStyle("title", textScale),
  heading: typeStyle("heading", textScale),
  body: typeStyle("body", textScale),
  caption: typeStyle("caption", textScale),
  axis: typeStyle("axis", textScale),
}));

const useTones = themedSheet<Record<string, TextStyle>>(({ colours }) =>
  Object.fromEntries(Object.entries(colours).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
  numeric: { fontVariant: ["tabular-nums"] },
});

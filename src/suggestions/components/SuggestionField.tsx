import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { MAX_SUGGESTION_LENGTH, suggestionLength } from "@/suggestionSchema";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { FONTS, typeStyle } from "@/ui/theme";
import { themedSheet, useTheme } from "@/ui/useTheme";

const LABEL = "Your suggestion";

interface Props {
  text: string;
  prompt: string;
  error: string | undefined;
  onChange(text: string): void;
}

/** It has no `maxLength`, which would silently cut pasted text short. */
export function SuggestionField({ text, prompt, error, onChange }: Props): ReactElement {
  const styles = useSheet();
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text weight="semibold">{LABEL}</Text>
      <TextInput
        multiline
        aria-label={LABEL}
        allowFontScaling={false}
        placeholder={prompt}
        placeholderTextColor={colours.quiet}
        value={text}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, focused && styles.focused, error !== undefined && styles.invalid]}
      />
      <Row spread wrap>
        <Text variant="caption" weight="semibold" tone="warning" aria-live="polite">
          {error}
        </Text>
        <Text variant="caption" tone="quiet" numeric>
          {suggestionLength(text)} / {MAX_SUGGESTION_LENGTH}
        </Text>
      </Row>
    </View>
  );
}

const useSheet = themedSheet(({ colours, textScale }) => ({
  field: { gap: 4 },
  input: {
    ...typeStyle("heading", textScale),
    fontFamily: FONTS.regular,
    minHeight: 136 * textScale,
    maxHeight: 220 * textScale,
    padding: 12,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colours.quiet,
    color: colours.text,
    textAlignVertical: "top",
  },
  focused: {
    borderColor: colours.action,
    outlineColor: colours.action,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colours.warning, outlineColor: colours.warning },
}));

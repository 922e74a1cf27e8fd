import type { ReactElement, Ref } from "react";
import { TextInput, View } from "react-native";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { TOUCH_TARGET, typeStyle } from "@/ui/theme";
import { useColumn } from "@/ui/useColumn";
import { themedSheet, useTheme } from "@/ui/useTheme";

interface Props {
  inputRef: Ref<TextInput>;
  autoFocus: boolean;
  query: string;
  onChangeQuery(query: string): void;
  isLocating: boolean;
  onNearMePress(): void;
}

export function SearchBar({
  inputRef,
  autoFocus,
  query,
  onChangeQuery,
  isLocating,
  onNearMePress,
}: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { stacked } = useColumn();
  const hasText = query !== "";

  return (
    <View style={[styles.bar, !stacked && styles.horizontalBar]}>
      <View style={[styles.field, !stacked && styles.flexibleField]}>
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search stations"
          placeholder="Place or country"
          placeholderTextColor={colours.quiet}
          value={query}
          onChangeText={onChangeQuery}
          autoFocus={autoFocus}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          style={[styles.input, hasText && styles.clearableInput]}
        />
        <View style={styles.searchIcon}>
          <Icon name="magnify" />
        </View>
        {hasText && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close"
              tone="quiet"
              label="Clear search"
              onPress={() => onChangeQuery("")}
            />
          </View>
        )}
      </View>
      {!hasText && (
        <Button
          kind="plain"
          icon="navigation-variant"
          label="Near me"
          disabled={isLocating}
          onPress={onNearMePress}
          style={styles.nearMeButton}
        />
      )}
    </View>
  );
}

const useStyles = themedSheet(({ colours, textScale }) => ({
  bar: { gap: 8 },
  horizontalBar: { flexDirection: "row" },
  field: { justifyContent: "center" },
  flexibleField: { flex: 1 },
  input: {
    ...typeStyle("body", textScale),
    // `lineHeight` pushes a single-line input's text off centre on iOS.
    lineHeight: undefined,
    minHeight: 48,
    paddingLeft: 40,
    paddingVertical: 8,
    borderRadius: 14,
    color: colours.text,
    backgroundColor: colours.card,
  },
  clearableInput: { paddingRight: TOUCH_TARGET },
  searchIcon: { position: "absolute", left: 12, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 2 },
  nearMeButton: { justifyContent: "center", paddingHorizontal: 12, backgroundColor: colours.card },
}));

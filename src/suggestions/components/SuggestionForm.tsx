import { useState, type ReactElement } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { isOnline } from "@/connectivity";
import { CATEGORIES } from "@/suggestions/categories";
import { SuggestionField } from "@/suggestions/components/SuggestionField";
import { chooseCategory, useDraft, writeDraft } from "@/suggestions/hooks/useDraft";
import { submitDraft, type Submission } from "@/suggestions/outbox";
import {
  MAX_SUGGESTION_LENGTH,
  suggestionLength,
  suggestionSchema,
  suggestionTextSchema,
} from "@/suggestionSchema";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/useToast";

const CATEGORY_OPTIONS = suggestionSchema.shape.category.options.map((value) => ({
  value,
  label: CATEGORIES[value].label,
}));

export function SuggestionForm(): ReactElement {
  const { category, text } = useDraft();
  const [lastTry, setLastTry] = useState<Submission | "saving" | null>(null);
  const problem = suggestionTextSchema.safeParse(text).error?.issues[0].message;
  // Every text starts out too short, so that error waits for a press of Send.
  const showProblem = lastTry === "invalid" || suggestionLength(text) > MAX_SUGGESTION_LENGTH;

  async function send(): Promise<void> {
    setLastTry("saving");
    const submission = await submitDraft();
    setLastTry(submission);
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
    else Keyboard.dismiss();
    if (submission === "queued" && !isOnline()) showToast("Saved. It will go when you reconnect.");
  }

  return (
    <Card style={styles.card}>
      <View style={styles.category}>
        <Text weight="semibold">Category</Text>
        <Segmented
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={chooseCategory}
        />
      </View>
      <SuggestionField
        text={text}
        prompt={CATEGORIES[category].prompt}
        error={showProblem ? problem : undefined}
        onChange={writeDraft}
      />
      {lastTry === "not saved" && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          text="Not sent, because this phone could not save it. Free some space and try again."
        />
      )}
      <Button
        kind="filled"
        icon="send"
        label="Send"
        disabled={lastTry === "saving"}
        onPress={send}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, paddingBottom: 16 }, category: { gap: 4 } });

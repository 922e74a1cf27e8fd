import type { ReactElement } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { SuggestionForm } from "@/suggestions/components/SuggestionForm";
import { SuggestionRow } from "@/suggestions/components/SuggestionRow";
import { useQueue } from "@/suggestions/hooks/useQueue";
import { Card } from "@/ui/Card";
import { Footnote } from "@/ui/Footnote";
import { Page } from "@/ui/Page";

export function SuggestScreen(): ReactElement {
  const items = useQueue();
  return (
    // The page makes room for the keyboard by itself only on iOS.
    <KeyboardAvoidingView
      enabled={Platform.OS === "android"}
      behavior="padding"
      style={styles.fill}
    >
      <Page title="Send suggestion">
        <SuggestionForm />
        <Footnote>
          Suggestions are anonymous, so we cannot reply. Your draft is saved as you type.
        </Footnote>
        {items.length > 0 && (
          <Card flush title="Your suggestions">
            <View role="list">
              {items.map((item) => (
                <SuggestionRow key={item.id} item={item} />
              ))}
            </View>
          </Card>
        )}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

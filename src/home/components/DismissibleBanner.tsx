import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/ui/Banner";
import { IconButton } from "@/ui/IconButton";

interface Props extends Omit<ComponentProps<typeof Banner>, "children"> {
  dismissLabel: string;
  onDismiss(): void;
}

export function DismissibleBanner({
  dismissLabel,
  onDismiss,
  ...bannerProps
}: Props): ReactElement {
  return (
    <Banner {...bannerProps}>
      <View style={styles.dismissButton}>
        <IconButton icon="close" tone="quiet" label={dismissLabel} onPress={onDismiss} />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({ dismissButton: { marginHorizontal: -8 } });

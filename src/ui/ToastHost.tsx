import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { themedSheet } from "@/ui/useTheme";
import { hideToast, useToast } from "@/ui/useToast";

const ABOVE_TAB_BAR = 72;

export function ToastHost(): ReactElement | null {
  const styles = useSheet();
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;

  const { text, action } = toast;
  return (
    <Row role="status" gap={GUTTER} style={[styles.toast, { bottom: bottom + ABOVE_TAB_BAR }]}>
      <Text tone="page" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            hideToast();
            action.run();
          }}
        >
          <Text tone="page" weight="bold" style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  toast: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    paddingHorizontal: GUTTER,
    borderRadius: 14,
    backgroundColor: colours.text,
  },
  text: { flex: 1, paddingVertical: 14 },
  action: { textDecorationLine: "underline" },
}));

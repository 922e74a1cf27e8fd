import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/ui/IconButton";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER, MAX_COLUMN_WIDTH } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

interface Props {
  title: string;
  open: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, open, onClose, children }: Props): ReactElement {
  const styles = useSheet();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      isVisible={open}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      backdropOpacity={0.5}
      animationInTiming={220}
      animationOutTiming={180}
      backdropTransitionOutTiming={180}
      style={styles.modal}
    >
      <View style={styles.sheet}>
        <Row style={styles.header}>
          <Fill>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
          </Fill>
          <IconButton icon="close" tone="quiet" label="Close" onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={{ paddingBottom: bottom + GUTTER }}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  backdrop: { flex: 1, backgroundColor: "black" },
  modal: { margin: 0, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    maxHeight: "88%",
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colours.card,
  },
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 8 },
}));

import type { ReactElement, ReactNode } from "react";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { themedSheet } from "@/ui/useTheme";

/** In points. A shorter swipe springs back. */
const REMOVE_THRESHOLD = 100;
const SLIDE_SPRING = { mass: 0.3, damping: 20, stiffness: 400 };

interface Props {
  enabled: boolean;
  onRemove(): void;
  children: ReactNode;
}

/** Calls `onRemove` once a swipe to the left has slid `children` out of view. */
export function SwipeableRow({ enabled, onRemove, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Swipeable
      enabled={enabled}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      animationOptions={SLIDE_SPRING}
      onSwipeableOpen={onRemove}
      containerStyle={styles.container}
      renderRightActions={() => (
        <Row aria-hidden style={styles.underlay}>
          <Icon name="trash-can-outline" tone="onAction" />
          <Text weight="semibold" tone="onAction">
            Remove
          </Text>
        </Row>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedSheet(({ colours }) => ({
  container: { borderRadius: GUTTER },
  underlay: {
    flex: 1,
    justifyContent: "flex-end",
    paddingRight: GUTTER,
    backgroundColor: colours.warning,
  },
}));

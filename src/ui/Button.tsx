import type { ReactElement } from "react";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { GUTTER, tint } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";
import { themedSheet } from "@/ui/useTheme";

interface Props extends Omit<TouchableProps, "children"> {
  icon?: IconName;
  /** A screen has at most one filled button: its main action. */
  kind?: "filled" | "tinted" | "plain";
}

export function Button({ icon, kind = "tinted", style, ...rest }: Props): ReactElement {
  const styles = useSheet();
  const tone = kind === "filled" ? "onAction" : "action";
  return (
    <Touchable {...rest} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Text weight="semibold" tone={tone} style={styles.label}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: 14,
    paddingVertical: 6,
  },
  filled: { backgroundColor: colours.action, paddingHorizontal: GUTTER + 4 },
  tinted: { backgroundColor: tint(colours.action), paddingHorizontal: GUTTER },
  plain: {},
  label: { flexShrink: 1 },
}));

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/ui/Icon";
import type { Tone } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

interface Props extends Omit<TouchableProps, "style" | "children"> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ icon, tone = "action", ...rest }: Props): ReactElement {
  return (
    <Touchable {...rest} style={styles.button}>
      <Icon name={icon} tone={tone} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center" } });

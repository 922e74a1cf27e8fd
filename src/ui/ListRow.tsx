import type { ReactElement, ReactNode } from "react";
import { Icon, type IconName } from "@/ui/Icon";
import { Fill } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";
import { themedSheet } from "@/ui/useTheme";

interface Props extends Partial<Omit<TouchableProps, "style" | "children">> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A chevron unless given. */
  trailing?: ReactNode;
}

/** A tappable row of a flush card or a sheet. */
export function ListRow({
  title,
  detail,
  icon,
  trailing = <Icon name="chevron-right" />,
  label = detail ? `${title}, ${detail}` : title,
  ...rest
}: Props): ReactElement {
  const styles = useSheet();
  return (
    <Touchable {...rest} label={label} style={styles.row}>
      {icon && <Icon name={icon} tone="action" size={24} />}
      <Fill>
        <Text variant="heading" weight={detail ? "semibold" : "regular"}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        )}
      </Fill>
      {trailing}
    </Touchable>
  );
}

const useSheet = themedSheet(({ colours }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colours.line,
    // Tucks the first row's line under the edge of its card.
    marginTop: -1,
  },
}));

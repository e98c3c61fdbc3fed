import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW_CLASSES = "min-h-[54px] flex-row items-center gap-3 px-4 py-2.5";

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces the chevron of a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  trailing,
  isDestructive = false,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? "danger" : "primary"} />}
      <View className="flex-1">
        <Text variant="strong" className={isDestructive ? "text-danger" : undefined}>
          {title}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textTertiary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={description ? `${title}, ${description}` : title}
      disabled={disabled}
      onPress={() => onPress()}
      className={ROW_CLASSES}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with a line between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View className="ml-4 h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

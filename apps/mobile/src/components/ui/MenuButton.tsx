import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/theme/metrics";
import type { IconName } from "./Icon";
import { IconButton, type IconButtonVariant } from "./IconButton";
import { IconTile } from "./IconTile";
import { ScalePressable } from "./ScalePressable";
import { Sheet } from "./Sheet";
import { SheetLayout } from "./SheetLayout";
import { Column } from "./Stack";
import { Text } from "./Text";

export interface MenuAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuButtonProps {
  /** Names the button for screen readers. */
  label: string;
  /** The title of the sheet. */
  title: string;
  actions: readonly MenuAction[];
  variant?: IconButtonVariant;
}

/** An ellipsis button that opens a sheet of actions. */
export function MenuButton({
  label,
  title,
  actions,
  variant = "plain",
}: MenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetLayout title={title}>
            <Column>
              {actions.map((action) => (
                <ScalePressable
                  key={action.label}
                  aria-label={action.label}
                  style={styles.action}
                  onPress={() => {
                    setIsOpen(false);
                    action.onPress();
                  }}
                >
                  <IconTile icon={action.icon} tone={action.isDestructive ? "danger" : "neutral"} />
                  <Column fill>
                    <Text weight="medium" color={action.isDestructive ? "danger" : "text"}>
                      {action.label}
                    </Text>
                  </Column>
                </ScalePressable>
              ))}
            </Column>
          </SheetLayout>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: 6 },
});

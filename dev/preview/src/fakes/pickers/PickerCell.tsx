import type { ReactNode } from "react";
import { Selectable } from "@/components/ui/Selectable";
import { Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE } from "@/theme/metrics";

interface PickerCellProps {
  label: string;
  text: string | number;
  isSelected: boolean;
  onPress: () => void;
}

export function PickerCell({ text, ...props }: PickerCellProps): ReactNode {
  const styles = useStyles();
  return (
    <Selectable role="radio" style={[styles.cell, props.isSelected && styles.selected]} {...props}>
      <Text weight="semibold" color={props.isSelected ? "onAccent" : "text"} align="center">
        {text}
      </Text>
    </Selectable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    height: SIZE.touchTarget,
    justifyContent: "center",
    borderRadius: RADIUS.field,
    backgroundColor: colors.input,
  },
  selected: { backgroundColor: colors.accent },
}));

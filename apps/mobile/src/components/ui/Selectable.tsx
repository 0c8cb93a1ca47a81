import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useDependencies } from "@/context/dependencies-context";
import { ScalePressable } from "./ScalePressable";

interface SelectableProps {
  role: "radio" | "checkbox";
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of a control that selects: it announces its state and plays the selection haptic. */
export function Selectable({ label, isSelected, onPress, ...props }: SelectableProps): ReactNode {
  const { haptics } = useDependencies();
  return (
    <ScalePressable
      {...props}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
    />
  );
}

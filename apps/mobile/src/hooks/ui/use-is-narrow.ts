import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 350;

/** True on a small phone or with large text, where a row has room for fewer words. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

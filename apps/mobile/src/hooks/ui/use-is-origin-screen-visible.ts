import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useState } from "react";

/**
 * True while the screen that was on top when the caller mounted is on top. Unlike `useIsFocused`, it
 * also works in a sheet, which renders outside every screen.
 */
export function useIsOriginScreenVisible(): boolean {
  const navigationContainer = use(NavigationContainerRefContext);
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const originRouteKey = navigationContainer?.getCurrentRoute()?.key;
    return navigationContainer?.addListener("state", () =>
      setIsVisible(navigationContainer.getCurrentRoute()?.key === originRouteKey),
    );
  }, [navigationContainer]);
  return isVisible;
}

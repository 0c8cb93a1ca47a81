import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDependencies } from "@/context/dependencies-context";
import { parseGymLink } from "@/domain/deep-link";

/** Opens a linked gym over the current screen. On a cold start, Back then leads to Explore. */
export function useDeepLinks(): void {
  const navigation = useNavigation();
  const { links } = useDependencies();

  useEffect(() => {
    function openLink(url: string | null): void {
      const gymId = url === null ? null : parseGymLink(url);
      if (gymId !== null) navigation.dispatch(StackActions.push("GymDetail", { gymId }));
    }
    void links.getInitialUrl().then(openLink);
    return links.subscribe(openLink);
  }, [links, navigation]);
}

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDependencies } from "@/context/dependencies-context";
import { takePendingScan } from "@/lib/pending-scan";

/** Reopens the scanner when the app was terminated while the user was in Settings. */
export function usePendingScan(): void {
  const navigation = useNavigation();
  const dependencies = useDependencies();

  useEffect(() => {
    void takePendingScan(dependencies).then((gymId) => {
      if (gymId === null) return;
      navigation.navigate("GymDetail", { gymId });
      navigation.navigate("ScanVisitCode", { gymId });
    });
  }, [dependencies, navigation]);
}

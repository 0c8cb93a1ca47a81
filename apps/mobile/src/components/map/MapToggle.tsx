import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useIsNarrow } from "@/hooks/ui/use-is-narrow";

interface MapToggleProps {
  isMapVisible: boolean;
  onPress: () => void;
}

export function MapToggle({ isMapVisible, onPress }: MapToggleProps): ReactNode {
  const { t } = useTranslation();
  const icon = isMapVisible ? "list-outline" : "map-outline";
  const label = t(isMapVisible ? "explore.map.showList" : "explore.map.show");
  return useIsNarrow() ? (
    <IconButton icon={icon} label={label} onPress={onPress} />
  ) : (
    <Button variant="secondary" size="small" icon={icon} label={label} onPress={onPress} />
  );
}

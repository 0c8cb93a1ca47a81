import type { ComponentProps, ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useFormatters } from "@/i18n/use-formatters";
import type { GymSummary } from "@/types/api.generated";
import { GymThumbnail } from "./GymThumbnail";

interface GymRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  "trailing" | "children" | "onPress"
> {
  gym: Pick<GymSummary, "name" | "governorate" | "district" | "photo" | "sports">;
}

export function GymRow({ gym, ...rowProps }: GymRowProps): ReactNode {
  const { formatList } = useFormatters();

  return (
    <ListRow
      {...rowProps}
      leading={<GymThumbnail photo={gym.photo} sport={gym.sports[0]} />}
      title={gym.name}
      subtitle={formatList(useAreaNames(gym))}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { GymThumbnail } from "@/components/gym/GymThumbnail";
import { ListRow } from "@/components/ui/ListRow";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useFormatters } from "@/i18n/use-formatters";
import type { CoachGym } from "@/types/api.generated";

export function CoachGymRow({ gym }: { gym: CoachGym }): ReactNode {
  const navigation = useNavigation();
  const matchingClassSessionIds = gym.classSessions.map(({ id }) => id);
  return (
    <ListRow
      leading={<GymThumbnail photo={gym.photo} sport={gym.classSessions[0]?.sport} />}
      title={gym.name}
      subtitle={useFormatters().formatList(useAreaNames(gym))}
      onPress={() => navigation.navigate("GymDetail", { gymId: gym.id, matchingClassSessionIds })}
    />
  );
}

import type { ReactNode } from "react";
import { GymRow } from "@/components/gym/GymRow";
import type { Gym, LinkedGym } from "@/types/api.generated";
import { LinkStatus } from "./LinkStatus";

/** A public gym, or a listing of the user. */
export type JoinableGym = Pick<
  Gym,
  "id" | "name" | "governorate" | "district" | "photos" | "sports"
>;

interface JoinableGymRowProps {
  gym: JoinableGym;
  linkedGyms: readonly LinkedGym[] | undefined;
  onSelect: (gym: JoinableGym) => void;
}

/** A gym that the coach can select, or the status of the link when there is one. */
export function JoinableGymRow({ gym, linkedGyms, onSelect }: JoinableGymRowProps): ReactNode {
  const linkedGym = linkedGyms?.find(({ id }) => id === gym.id);

  if (linkedGym) {
    return (
      <GymRow gym={linkedGym}>
        <LinkStatus gym={linkedGym} />
      </GymRow>
    );
  }
  return <GymRow gym={{ ...gym, photo: gym.photos[0] ?? null }} onPress={() => onSelect(gym)} />;
}

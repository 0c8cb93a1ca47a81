import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useCoachProfile } from "@/hooks/coach-profile/use-coach-profile";
import { InvitationSheet } from "./InvitationSheet";

/** Links the owner's coach profile to their gym. An owner without a profile creates it first. */
export function OwnerJoinRow({ gym }: { gym: { id: string; name: string } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const profile = useCoachProfile().data;
  const [isJoining, setIsJoining] = useState(false);

  function startJoining(): void {
    setIsJoining(true);
    if (profile === null) navigation.navigate("CoachProfileEditor");
  }

  if (profile === undefined) return null;
  const isLinked = profile?.gyms.some(({ id }) => id === gym.id);
  return (
    <>
      {!isLinked && (
        <ListRow
          leading={<IconTile icon="ribbon-outline" />}
          title={t("coachProfile.team.coachHere")}
          subtitle={t("coachProfile.team.coachHereHint")}
          onPress={startJoining}
        />
      )}
      {isJoining && isFocused && profile && (
        <InvitationSheet gym={gym} purpose="join" onClose={() => setIsJoining(false)} />
      )}
    </>
  );
}

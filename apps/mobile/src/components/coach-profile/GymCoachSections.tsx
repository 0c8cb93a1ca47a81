import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Section } from "@/components/ui/Section";
import { hasOpenInvitation } from "@/domain/coach-links";
import type { GymCoach } from "@/types/api.generated";
import { GymCoachRow } from "./GymCoachRow";
import { InvitationCard } from "./InvitationCard";

interface GymCoachSectionsProps {
  gymId: string;
  coaches: readonly GymCoach[];
}

export function GymCoachSections({ gymId, coaches }: GymCoachSectionsProps): ReactNode {
  const { t } = useTranslation();
  const invitingCoaches = coaches.filter(hasOpenInvitation);
  const activeCoaches = coaches.filter(({ status }) => status === "active");

  if (coaches.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t("coachProfile.team.emptyTitle")}
        message={t("coachProfile.team.emptyMessage")}
      />
    );
  }
  return (
    <>
      {invitingCoaches.length > 0 && (
        <Section variant="quiet" title={t("coachProfile.team.invitations")}>
          {invitingCoaches.map((coach) => (
            <InvitationCard key={coach.id} gymId={gymId} coach={coach} />
          ))}
        </Section>
      )}
      {activeCoaches.length > 0 && (
        <Section variant="quiet" title={t("coachProfile.team.coaches")}>
          {activeCoaches.map((coach) => (
            <GymCoachRow key={coach.id} gymId={gymId} coach={coach} />
          ))}
        </Section>
      )}
    </>
  );
}

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import {
  useClaimableCoaches,
  useSendInvitation,
} from "@/hooks/coach-profile/use-coach-invitations";
import { useListings } from "@/hooks/listing/use-listings";
import { ClaimPicker } from "./ClaimPicker";
import { LinkErrorNotice } from "./LinkErrorNotice";

interface InvitationSheetProps {
  gym: { id: string; name: string };
  /** `claim` is for a coach who is linked already, and only picks "This is me". */
  purpose: "join" | "claim";
  onClose: () => void;
  onSent?: () => void;
}

export function InvitationSheet(props: InvitationSheetProps): ReactNode {
  return (
    <Sheet onClose={props.onClose}>
      <InvitationForm {...props} />
    </Sheet>
  );
}

function InvitationForm({ gym, purpose, onClose, onSent }: InvitationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const coachesQuery = useClaimableCoaches(gym.id);
  const sendMutation = useSendInvitation(gym.id);
  const [selectedCoachId, setSelectedCoachId] = useState<string | null>(null);

  // A refetch can remove the selected coach from the list.
  const claimedCoachId = coachesQuery.data?.find(({ id }) => id === selectedCoachId)?.id ?? null;
  const isOwnGym = useListings().data?.some(({ id }) => id === gym.id);
  const textKey = `coachProfile.invitation.${purpose}.${isOwnGym ? "ownGym" : "otherGym"}` as const;

  function sendInvitation(): void {
    sendMutation.mutate(
      { claimedCoachId },
      {
        onSuccess: () => {
          showSuccess(t(`${textKey}.success`));
          onClose();
          onSent?.();
        },
        onError: () => void coachesQuery.refetch(),
      },
    );
  }

  return (
    <SheetLayout title={gym.name}>
      <AccountQueryView query={coachesQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {(coaches) =>
          purpose === "claim" && coaches.length === 0 ? (
            <Notice
              tone="neutral"
              icon="information-circle-outline"
              title={t("coachProfile.invitation.nothingToClaim")}
            />
          ) : (
            <>
              <Text color="secondaryText">{t(`${textKey}.explanation`)}</Text>
              {coaches.length > 0 && (
                <ClaimPicker
                  coaches={coaches}
                  claimedCoachId={claimedCoachId}
                  onChange={setSelectedCoachId}
                />
              )}
              <LinkErrorNotice error={sendMutation.error} />
              <Button
                label={t(`${textKey}.submit`)}
                isDisabled={purpose === "claim" && claimedCoachId === null}
                isLoading={sendMutation.isPending}
                onPress={sendInvitation}
              />
            </>
          )
        }
      </AccountQueryView>
    </SheetLayout>
  );
}

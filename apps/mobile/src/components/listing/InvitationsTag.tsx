import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Tag } from "@/components/ui/Tag";

/** Renders only while coaches wait for the owner's answer. */
export function InvitationsTag({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Tag tone="accent" icon="person-add" label={t("listing.summaries.invitations", { count })} />
  );
}

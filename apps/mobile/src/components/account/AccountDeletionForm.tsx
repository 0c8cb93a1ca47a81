import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeletionForm } from "@/components/ui/DeletionForm";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useDeleteAccount } from "@/hooks/auth/use-sign-out";

const DELETED_CONTENT = [
  { name: "savedGyms", icon: "heart-outline" },
  { name: "reviews", icon: "star-outline" },
  { name: "listings", icon: "storefront-outline" },
  { name: "coachProfile", icon: "ribbon-outline" },
] as const;

/** The content of a `Sheet`. */
export function AccountDeletionForm({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  return (
    <DeletionForm
      title={t("account.deletion.title")}
      submitLabel={t("account.deletion.submit")}
      onDelete={(input) => deletion.mutateAsync(input, { onSuccess: onDeleted })}
    >
      <Text color="secondaryText">{t("account.deletion.message")}</Text>
      <Column gap="md">
        {DELETED_CONTENT.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <Icon name={icon} color="danger" />
            <Column fill>
              <Text>{t(`account.deletion.content.${name}`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </DeletionForm>
  );
}

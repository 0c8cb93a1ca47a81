import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useSupportContact } from "@/hooks/account/use-support-contact";
import { useOpenUrl } from "@/hooks/ui/use-open-url";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";

/** The address is selectable text, because many phones have no mail app set up. */
export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const contactQuery = useSupportContact();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="mail-outline" />}
        title={t("moderation.support.title")}
        subtitle={contactQuery.data?.email}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetLayout title={t("moderation.support.title")}>
            <QueryView query={contactQuery} skeleton={<Skeleton height={SIZE.button} />}>
              {({ email }) => (
                <>
                  <Text color="secondaryText">{t("moderation.support.message")}</Text>
                  <Text selectable variant="cardTitle" align="center" style={styles.address}>
                    {email}
                  </Text>
                  <Button
                    icon="mail-outline"
                    label={t("moderation.support.write")}
                    onPress={() => openUrl(`mailto:${email}`)}
                  />
                </>
              )}
            </QueryView>
          </SheetLayout>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  address: { padding: SPACING.lg, borderRadius: RADIUS.field, backgroundColor: colors.input },
}));

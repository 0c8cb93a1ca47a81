import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Stack";
import { useToasts } from "@/context/toast-context";
import { useConfirmTimetable } from "@/hooks/timetable-editor/use-timetable";

export function TimetableConfirmationNotice({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess, showError } = useToasts();
  const confirmation = useConfirmTimetable(gymId);

  function confirmTimetable(): void {
    confirmation.mutateAsync().then(() => showSuccess(t("listing.notices.confirmed")), showError);
  }

  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t("listing.notices.confirmationTitle")}
      message={t("listing.notices.confirmationMessage")}
    >
      <Row wrap gap="sm">
        <Button
          size="small"
          label={t("listing.notices.confirm")}
          isLoading={confirmation.isPending}
          onPress={confirmTimetable}
          style={styles.action}
        />
        <Button
          variant="outlined"
          size="small"
          label={t("common.edit")}
          onPress={() => navigation.navigate("TimetableEditor", { gymId })}
          style={styles.action}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

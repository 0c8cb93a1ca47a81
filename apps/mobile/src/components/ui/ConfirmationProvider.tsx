import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, ScrollView } from "react-native";
import {
  ConfirmationContext,
  type ConfirmationOptions,
  type RequestConfirmation,
} from "@/context/confirmation-context";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column } from "./Stack";
import { Text } from "./Text";

interface ConfirmationDialogProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogProps, setDialogProps] = useState<ConfirmationDialogProps | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(async (options) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((onAnswer) =>
      setDialogProps({ ...options, onAnswer }),
    );
    setDialogProps(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialogProps && <ConfirmationDialog {...dialogProps} />}
    </ConfirmationContext>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmationDialogProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <Card role="alertdialog" aria-label={title} gap="xl" style={styles.dialog}>
          <Column gap="sm">
            <Text role="heading" variant="section" align="center">
              {title}
            </Text>
            <Text color="secondaryText" align="center">
              {message}
            </Text>
          </Column>
          <Column gap="sm">
            <Button
              size="medium"
              variant={isDestructive ? "destructive" : "primary"}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button
              size="medium"
              variant="secondary"
              label={cancelLabel ?? t("common.cancel")}
              onPress={() => onAnswer(false)}
            />
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 340,
    padding: SPACING.xxl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { useToasts } from "@/context/toast-context";
import { useDisplayNameForm } from "@/hooks/account/use-display-name-form";
import { DisplayNameField } from "./DisplayNameField";

/** The content of a `Sheet`. */
export function DisplayNameEditor({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const form = useDisplayNameForm(() => {
    showSuccess(t("account.nameSaved"));
    onSaved();
  });

  return (
    <SheetLayout
      title={t("account.editName")}
      hasUnsavedChanges={form.isDirty}
      footer={
        <>
          <ErrorNotice error={form.formError} />
          <Button
            label={t("common.save")}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <DisplayNameField form={form} />
    </SheetLayout>
  );
}

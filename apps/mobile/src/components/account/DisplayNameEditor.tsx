import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { SubmitButton } from "@/components/ui/SubmitButton";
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
      footer={<SubmitButton submission={form} label={t("common.save")} />}
    >
      <DisplayNameField form={form} />
    </SheetLayout>
  );
}

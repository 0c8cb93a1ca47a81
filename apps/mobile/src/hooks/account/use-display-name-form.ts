import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { createDisplayNameSchema, type DisplayNameValues } from "@/domain/forms/account-forms";
import { useCurrentUser, useUpdateCurrentUser } from "@/hooks/auth/use-current-user";
import { type FormSubmission, useFormSubmission } from "@/hooks/ui/use-form-submission";

export interface DisplayNameForm extends FormSubmission {
  control: Control<DisplayNameValues>;
  isDirty: boolean;
}

export function useDisplayNameForm(onSaved: () => void): DisplayNameForm {
  const { t } = useTranslation();
  const displayName = useCurrentUser()?.displayName ?? "";
  const { mutateAsync: updateUser } = useUpdateCurrentUser();
  const form = useForm({
    resolver: zodResolver(createDisplayNameSchema(t)),
    defaultValues: { displayName },
  });
  const submission = useFormSubmission(form, (values) =>
    updateUser(values, { onSuccess: onSaved }),
  );
  return { ...submission, control: form.control, isDirty: form.formState.isDirty };
}

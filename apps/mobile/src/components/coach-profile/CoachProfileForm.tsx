import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormFooter } from "@/components/ui/FormFooter";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useToasts } from "@/context/toast-context";
import { createCoachProfileSchema } from "@/domain/forms/coach-forms";
import { formatWhatsappNumber } from "@/domain/whatsapp-number";
import { useCurrentUser } from "@/hooks/auth/use-current-user";
import { useSaveCoachProfile } from "@/hooks/coach-profile/use-coach-profile";
import { useCoachProfileDraft } from "@/hooks/coach-profile/use-coach-profile-draft";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import type { CoachProfile } from "@/types/api.generated";
import { CoachPhotoField } from "./CoachPhotoField";
import { CoachProfileFields } from "./CoachProfileFields";

/** Edits `profile`, or creates one when it is null. */
export function CoachProfileForm({ profile }: { profile: CoachProfile | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const user = useCurrentUser();
  const saveMutation = useSaveCoachProfile();
  const [newPhotoUri, setNewPhotoUri] = useState<string | null>();
  const isPhotoChanged = newPhotoUri !== undefined;

  const form = useForm({
    resolver: zodResolver(createCoachProfileSchema(t)),
    defaultValues: {
      name: profile?.name ?? user?.displayName ?? "",
      sports: profile?.sports ?? [],
      experienceYears: profile?.experienceYears.toString() ?? "",
      bio: profile?.bio ?? "",
      whatsapp: formatWhatsappNumber(profile?.whatsapp ?? null),
    },
  });
  const name = useWatch({ control: form.control, name: "name" });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty || isPhotoChanged);
  useCoachProfileDraft(form);

  const submission = useFormSubmission(form, async (input) => {
    await saveMutation.mutateAsync({ input, newPhotoUri });
    showSuccess(t("coachProfile.editor.saved"));
    allowLeaving();
    // The user can leave during a slow upload.
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <ScrollContent>
        <CoachPhotoField
          name={name}
          photoUri={isPhotoChanged ? newPhotoUri : profile?.photo?.thumbnailUrl}
          onChange={setNewPhotoUri}
        />
        <CoachProfileFields control={form.control} />
      </ScrollContent>
      <FormFooter
        submission={submission}
        submitLabel={t("coachProfile.editor.save")}
        fieldErrors={form.formState.errors}
      />
    </>
  );
}

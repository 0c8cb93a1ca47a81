import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AreaFields } from "@/components/area/AreaFields";
import { SportsField } from "@/components/fields/SportsField";
import { WhatsappField } from "@/components/fields/WhatsappField";
import { FormFooter } from "@/components/ui/FormFooter";
import { FormTextField } from "@/components/ui/FormTextField";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { createGymSchema, getGymFormValues, MAX_DESCRIPTION_LENGTH } from "@/domain/forms/gym-form";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import type { GymInput, Listing } from "@/types/api.generated";
import { ListingLinkRow } from "./ListingLinkRow";

interface GymFormProps {
  /** Absent for a new gym. */
  listing?: Listing;
  saveGym: (input: GymInput) => Promise<Listing>;
  onSaved: (savedListing: Listing) => void;
}

export function GymForm({ listing, saveGym, onSaved }: GymFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(createGymSchema(t)),
    defaultValues: getGymFormValues(listing),
  });
  const { control, formState } = form;
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const submission = useFormSubmission(form, async (input) => {
    const savedListing = await saveGym(input);
    // During a slow save the owner may have moved on to another screen, which must stay open.
    if (!navigation.isFocused()) return;
    allowLeaving();
    onSaved(savedListing);
  });

  return (
    <>
      <ScrollContent>
        <FormTextField
          control={control}
          name="name"
          label={t("listing.editor.name")}
          placeholder={t("listing.editor.namePlaceholder")}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="organizationName"
        />
        <Controller
          control={control}
          name="sports"
          render={({ field, fieldState }) => (
            <SportsField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="area"
          render={({ field, fieldState }) => (
            <AreaFields
              isRequired
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          control={control}
          name="address"
          label={t("listing.editor.address")}
          placeholder={t("listing.editor.addressPlaceholder")}
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <WhatsappField control={control} name="whatsapp" hint={t("listing.editor.whatsappHint")} />
        <FormTextField
          control={control}
          name="description"
          label={t("listing.editor.description")}
          placeholder={t("listing.editor.descriptionPlaceholder")}
          characterLimit={MAX_DESCRIPTION_LENGTH}
          multiline
        />
        {listing && (
          <Section variant="quiet" title={t("listing.editor.moreSection")}>
            <ListingLinkRow listing={listing} link="photos" />
            <ListingLinkRow listing={listing} link="timetable" />
            <ListingLinkRow listing={listing} link="coaches" />
          </Section>
        )}
      </ScrollContent>
      <FormFooter
        submission={submission}
        submitLabel={t(listing ? "common.save" : "listing.editor.continue")}
        fieldErrors={formState.errors}
      />
    </>
  );
}

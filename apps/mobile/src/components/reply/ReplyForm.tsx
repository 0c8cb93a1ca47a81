import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Stars } from "@/components/rating/Stars";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { FormTextField } from "@/components/ui/FormTextField";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import { MAX_REPLY_LENGTH, type ReplyTarget } from "@/domain/reply";
import { useSaveReply } from "@/hooks/reply/use-replies";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import type { Review } from "@/types/api.generated";

interface ReplyFormProps {
  review: Review;
  author: ReplyTarget["author"];
  onSaved: () => void;
}

export function ReplyForm({ review, author, onSaved }: ReplyFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const { mutateAsync: saveReply } = useSaveReply({ author, id: review.id });
  const schema = z.object({
    text: z
      .string()
      .trim()
      .min(1, t("common.errors.required"))
      .max(MAX_REPLY_LENGTH, t("common.errors.too_long", { max: MAX_REPLY_LENGTH })),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: review.reply ?? "" },
  });
  const { submitForm, isSubmitting, formError } = useFormSubmission(form, async (reply) => {
    await saveReply(reply);
    showSuccess(t("dashboard.reply.saved"));
    onSaved();
  });

  return (
    <SheetLayout
      title={t("dashboard.reply.title", { name: review.displayName })}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          <ErrorNotice error={formError} />
          <Button
            label={t("dashboard.reply.submit")}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Column gap="sm">
        <Stars rating={review.rating} />
        <Text color="secondaryText" align="script" numberOfLines={3}>
          {review.text}
        </Text>
      </Column>
      <FormTextField
        control={form.control}
        name="text"
        label={t("dashboard.reply.label")}
        placeholder={t("dashboard.reply.label")}
        hint={t("dashboard.reply.hint")}
        characterLimit={MAX_REPLY_LENGTH}
        isLabelHidden
        multiline
      />
    </SheetLayout>
  );
}

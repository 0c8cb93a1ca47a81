import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Stars } from "@/components/rating/Stars";
import { FormTextField } from "@/components/ui/FormTextField";
import { SheetForm } from "@/components/ui/SheetForm";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import { createReplySchema, MAX_REPLY_LENGTH } from "@/domain/forms/reply-form";
import type { ReplyTarget } from "@/domain/reply";
import { useSaveReply } from "@/hooks/reply/use-replies";
import type { Reply, Review } from "@/types/api.generated";

interface ReplyFormProps {
  review: Review;
  author: ReplyTarget["author"];
  onSaved: () => void;
}

export function ReplyForm({ review, author, onSaved }: ReplyFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const { mutateAsync: saveReply } = useSaveReply({ author, id: review.id });
  const form = useForm({
    resolver: zodResolver(createReplySchema(t)),
    defaultValues: { text: review.reply ?? "" },
  });

  async function postReply(reply: Reply): Promise<void> {
    await saveReply(reply);
    showSuccess(t("dashboard.reply.saved"));
    onSaved();
  }

  return (
    <SheetForm
      form={form}
      title={t("dashboard.reply.title", { name: review.displayName })}
      submitLabel={t("dashboard.reply.submit")}
      onSave={postReply}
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
    </SheetForm>
  );
}

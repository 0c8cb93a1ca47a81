import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ClassDraft } from "@/domain/class-draft";
import { type ClassFormValues, createClassSchema } from "@/domain/forms/class-form";

export function useClassForm(
  draft: ClassDraft,
): UseFormReturn<ClassFormValues, unknown, ClassDraft> {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(createClassSchema(t)),
    defaultValues: { ...draft, priceEgp: String(draft.priceEgp ?? "") },
  });
}

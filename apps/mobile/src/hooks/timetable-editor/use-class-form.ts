import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { createClassSchema, type ClassDraft, type ClassFormValues } from "@/domain/class-form";

export function useClassForm(
  draft: ClassDraft,
): UseFormReturn<ClassFormValues, unknown, ClassDraft> {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(createClassSchema(t)),
    defaultValues: { ...draft, priceEgp: String(draft.priceEgp ?? "") },
  });
}

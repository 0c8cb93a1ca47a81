import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { RESOURCES } from "@/i18n/resources";
import { ApiError } from "@/lib/api-error";
import type { FieldError } from "@/types/api.generated";

interface ErrorTranslator {
  translateError: (error: unknown) => string;
  translateFieldError: (fieldError: FieldError) => string;
}

/** Each feature's locale file translates its own error codes, under `errors`. */
function getTranslationKeys(code: string): string[] {
  return Object.keys(RESOURCES.en).map((feature) => `${feature}.errors.${code}`);
}

export function useErrorTranslator(): ErrorTranslator {
  const { t } = useTranslation();
  return useMemo(() => {
    function translateFieldError({ code, params }: FieldError): string {
      return t(getTranslationKeys(code), { ...params, defaultValue: t("common.errors.invalid") });
    }

    function translateError(error: unknown): string {
      if (!(error instanceof ApiError)) return t("common.errors.internal_error");
      const [fieldError] = error.fieldErrors;
      if (fieldError) return translateFieldError(fieldError);
      // A server that is newer than the app can send a code that the app does not know.
      return t(getTranslationKeys(error.code), { ...error.params, defaultValue: error.message });
    }

    return { translateError, translateFieldError };
  }, [t]);
}

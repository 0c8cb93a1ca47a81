import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useDependencies } from "@/context/dependencies-context";
import type { LocationFailure } from "@/hooks/location/use-position-reader";

export function LocationFailureNotice({ failure }: { failure: LocationFailure }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDependencies();
  return (
    <Notice tone="danger" icon="alert-circle" title={failure.title} message={failure.message}>
      {failure.needsSettings && (
        <Button
          variant="outlined"
          size="small"
          label={t("common.openSettings")}
          onPress={links.openSettings}
        />
      )}
    </Notice>
  );
}

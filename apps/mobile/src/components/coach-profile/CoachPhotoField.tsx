import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Stack";
import { usePhotoSelection } from "@/hooks/listing/use-photo-selection";

interface CoachPhotoFieldProps {
  /** Gives the initials that replace a missing photo. */
  name: string;
  photoUri: string | null | undefined;
  onChange: (photoUri: string | null) => void;
}

export function CoachPhotoField({ name, photoUri, onChange }: CoachPhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { selectPhotos, isSelecting } = usePhotoSelection("coachProfile", ([uri]) => {
    if (uri !== undefined) onChange(uri);
  });

  return (
    <Column gap="md" align="center">
      <Avatar name={name} photoUrl={photoUri ?? undefined} size="large" />
      <Row gap="sm">
        <Button
          variant="tinted"
          size="small"
          icon="camera-outline"
          label={t(photoUri ? "coachProfile.editor.changePhoto" : "coachProfile.editor.addPhoto")}
          isLoading={isSelecting}
          onPress={() => selectPhotos(1)}
        />
        {typeof photoUri === "string" && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t("coachProfile.editor.removePhoto")}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Column>
  );
}

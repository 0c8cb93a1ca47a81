import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Tag, TagGroup } from "@/components/ui/Tag";
import type { Sport } from "@/types/api.generated";

export function SportTags({ sports }: { sports: readonly Sport[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <TagGroup>
      {sports.map((sport) => (
        <Tag key={sport} label={t(`common.sports.${sport}`)} />
      ))}
    </TagGroup>
  );
}

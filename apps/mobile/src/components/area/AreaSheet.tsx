import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { OptionRow } from "@/components/ui/OptionRow";
import { QueryView } from "@/components/ui/QueryView";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import type { Area } from "@/domain/area";
import { useAreaOptions } from "@/hooks/area/use-area-options";
import { useGovernorates } from "@/hooks/area/use-governorates";

export type AreaLevel = "governorate" | "district";

interface AreaSheetProps {
  /** At `district` level, choosing a governorate from the list leads on to its districts. */
  level: AreaLevel;
  value: Area;
  /** Leaves out "All of Egypt" and "All of Giza". */
  isRequired?: boolean;
  onSelect: (area: Area) => void;
  onClose: () => void;
}

export function AreaSheet(props: AreaSheetProps): ReactNode {
  return (
    <Sheet isFullHeight onClose={props.onClose}>
      <AreaPicker {...props} />
    </Sheet>
  );
}

function AreaPicker({
  level,
  value,
  isRequired = false,
  onSelect,
  onClose,
}: AreaSheetProps): ReactNode {
  const { t } = useTranslation();
  const governoratesQuery = useGovernorates();
  const [query, setQuery] = useState("");
  const [parentId, setParentId] = useState(level === "district" ? value.governorate : null);
  const options = useAreaOptions({ query, parentId, includesWholeArea: !isRequired });
  const isSearching = query.trim() !== "";
  const isGovernorateList = parentId === null && !isSearching;

  function selectArea(area: Area): void {
    const isGovernorate = area.governorate !== null && area.district === null;
    if (isGovernorate && level === "district" && (isGovernorateList || isRequired)) {
      setQuery("");
      setParentId(area.governorate);
      return;
    }
    onClose();
    onSelect(area);
  }

  return (
    <SheetLayout
      // A new list starts at its top.
      key={parentId}
      title={t("explore.area.title")}
      headerAction={
        parentId !== null && (
          <Button
            variant="text"
            size="small"
            label={t("explore.area.allGovernorates")}
            onPress={() => setParentId(null)}
          />
        )
      }
      toolbar={
        <SearchField placeholder={t("explore.area.search")} value={query} onChangeText={setQuery} />
      }
    >
      <QueryView query={governoratesQuery} skeleton={<RowsSkeleton />}>
        {() =>
          options.length === 0 ? (
            <EmptyState
              icon="location-outline"
              title={t("explore.area.noMatchTitle")}
              message={t("explore.area.noMatchMessage")}
            />
          ) : (
            <Column role="radiogroup" aria-label={t("explore.area.title")}>
              {options.map(({ area, label, description }) => (
                <OptionRow
                  key={`${area.governorate}/${area.district}`}
                  label={label}
                  description={description}
                  isSelected={
                    area.governorate === value.governorate &&
                    (isGovernorateList || area.district === value.district)
                  }
                  onPress={() => selectArea(area)}
                />
              ))}
            </Column>
          )
        }
      </QueryView>
    </SheetLayout>
  );
}

import { createRequiredContext } from "@/context/create-required-context";

interface SheetState {
  isFullHeight: boolean;
  /** Closes the sheet, after a confirmation if it has unsaved changes. */
  requestClose: () => void;
  setIsSubmitting: (isSubmitting: boolean) => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

export const [SheetContext, useSheetState] = createRequiredContext<SheetState>("SheetContext");

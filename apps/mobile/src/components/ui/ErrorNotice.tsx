import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useErrorTranslator } from "@/hooks/ui/use-error-translator";
import { Notice } from "./Notice";

/** Shows why a write failed. It renders nothing while `error` is null. */
export function ErrorNotice({
  error,
  detail,
}: {
  error: Error | null;
  detail?: string;
}): ReactNode {
  const { translateError } = useErrorTranslator();
  const message = error ? translateError(error) : undefined;
  useAnnouncement(message);
  return (
    message !== undefined && (
      <Notice tone="danger" icon="alert-circle" title={message} message={detail} />
    )
  );
}

import { type ComponentProps, type ReactNode, useEffect, useRef } from "react";

/** A dialog in the browser's top layer, above every view and modal of the app. */
export function SystemDialog(props: ComponentProps<"dialog">): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);
  return <dialog ref={dialogRef} dir="ltr" lang="en" {...props} />;
}

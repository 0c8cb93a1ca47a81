import { type ReactNode, useState } from "react";
import { createPortal } from "react-dom";
import { ControlPanel } from "./ControlPanel";
import { SystemDialog } from "./SystemDialog";

export const PANEL_CONTAINER_ID = "control-panel";

const desktopContainer = window.frameElement?.ownerDocument.getElementById(PANEL_CONTAINER_ID);
// The container outlives a reload of the iframe and still holds the previous panel.
desktopContainer?.replaceChildren();

/** Renders the panel beside the desktop frame, or else behind a handle in the status bar. */
export function ControlPanelHost(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  if (desktopContainer) return createPortal(<ControlPanel />, desktopContainer);
  return (
    <>
      <button
        className="panel-handle"
        aria-label="Device controls"
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <SystemDialog className="panel-dialog" aria-label="Device controls" onClose={closePanel}>
          <header>
            Device controls
            <button onClick={closePanel}>Done</button>
          </header>
          <ControlPanel onScan={closePanel} />
        </SystemDialog>
      )}
    </>
  );
}

import { type DOMAttributes, type MouseEvent, useRef, useState } from "react";
import type { Point } from "./viewport";

const DRAG_THRESHOLD_PX = 4;
const ZERO_OFFSET: Point = { x: 0, y: 0 };

interface DragCallbacks {
  onClick: (event: MouseEvent) => void;
  onDragEnd: (offset: Point) => void;
}

interface Drag {
  offset: Point;
  handlers: DOMAttributes<Element>;
}

/** Distinguishes a click from a drag, and tracks the offset of a drag in progress. */
export function useDrag({ onClick, onDragEnd }: DragCallbacks): Drag {
  const gesture = useRef({ start: ZERO_OFFSET, isDrag: false });
  const [offset, setOffset] = useState(ZERO_OFFSET);

  function getOffset({ clientX, clientY }: MouseEvent): Point {
    return { x: clientX - gesture.current.start.x, y: clientY - gesture.current.start.y };
  }

  return {
    offset,
    handlers: {
      onPointerDown: (event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        gesture.current = { start: { x: event.clientX, y: event.clientY }, isDrag: false };
      },
      onPointerMove: (event) => {
        if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
        const nextOffset = getOffset(event);
        if (Math.hypot(nextOffset.x, nextOffset.y) > DRAG_THRESHOLD_PX)
          gesture.current.isDrag = true;
        if (gesture.current.isDrag) setOffset(nextOffset);
      },
      onPointerUp: (event) => {
        if (gesture.current.isDrag) onDragEnd(getOffset(event));
        setOffset(ZERO_OFFSET);
      },
      onPointerCancel: () => setOffset(ZERO_OFFSET),
      onClick: (event) => {
        if (!gesture.current.isDrag) onClick(event);
      },
    },
  };
}

/** In pixels. A pointer that moves further is dragging, not tapping. */
const TAP_SLOP = 10;
const LONG_PRESS_MS = 300;

/** On a phone a swipe or drag cancels the press under it. A mouse sends a click after either. */
function cancelClickAfterDrag(): void {
  let pointerDown: PointerEvent | undefined;
  addEventListener("pointerdown", (event) => (pointerDown = event), { capture: true });
  addEventListener(
    "click",
    (click) => {
      const isFromKeyboard = click.detail === 0;
      if (isFromKeyboard || !pointerDown) return;
      if (Math.hypot(click.x - pointerDown.x, click.y - pointerDown.y) > TAP_SLOP)
        click.stopPropagation();
    },
    { capture: true },
  );
}

/** On a phone a long press turns the touch into a drag. A browser would take it to scroll. */
function preventScrollAfterLongPress(): void {
  let touchStartTime = 0;
  addEventListener("touchstart", (event) => (touchStartTime = event.timeStamp), { capture: true });
  addEventListener(
    "touchmove",
    (event) => {
      // `cancelable` is false once a scroll has started.
      if (event.cancelable && event.timeStamp - touchStartTime > LONG_PRESS_MS)
        event.preventDefault();
    },
    { capture: true, passive: false },
  );
}

export function emulateNativeGestures(): void {
  cancelClickAfterDrag();
  preventScrollAfterLongPress();
}

// Gesture Handler's browser build ignores a notched mouse wheel, pans against a trackpad's scroll direction, and takes
// the first event of a scroll as the start position. This hands ZoomView the events that make it scroll like a page.
function redirectWheelEvent(event) {
  if (!event.isTrusted || !event.target.closest('[data-testid=zoom-view]')) {
    return;
  }
  event.stopPropagation();
  for (const factor of [0, -1]) {
    event.target.dispatchEvent(
      new WheelEvent('wheel', {
        bubbles: true,
        clientX: event.clientX,
        clientY: event.clientY,
        deltaX: event.deltaX * factor,
        deltaY: event.deltaY * factor,
        // A multiple of 120 identifies a notched wheel.
        wheelDeltaY: 1,
      }),
    );
  }
}

document.addEventListener('wheel', redirectWheelEvent, { capture: true });

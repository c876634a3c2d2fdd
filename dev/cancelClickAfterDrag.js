const MAX_TAP_DISTANCE = 10;

/** A drag cancels a tap on a phone, but a browser still fires a click after a mouse drag. */
export function cancelClickAfterDrag(element) {
  let startX = 0;

  function handlePointerDown(event) {
    startX = event.clientX;
  }

  function handleClick(event) {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE)
      event.stopPropagation();
  }

  element.addEventListener('pointerdown', handlePointerDown, { capture: true });
  element.addEventListener('click', handleClick, { capture: true });
}

const TAP_SLOP_PX = 10;

/**
 * On a phone, a drag cancels the press under the finger. A browser still sends a click after a
 * mouse drag when the element moved with the pointer, as a swiped row does.
 */
export const suppressClickAfterDrag = (): void => {
  let origin = {x: 0, y: 0};
  let hasDragged = false;
  const options = {capture: true};

  window.addEventListener(
    'pointerdown',
    ({x, y}) => {
      origin = {x, y};
      hasDragged = false;
    },
    options,
  );
  window.addEventListener(
    'pointermove',
    ({x, y, buttons}) => {
      if (buttons > 0 && Math.hypot(x - origin.x, y - origin.y) > TAP_SLOP_PX) hasDragged = true;
    },
    options,
  );
  window.addEventListener(
    'click',
    event => {
      // `detail` is 0 for a click that the keyboard generated.
      if (hasDragged && event.detail > 0) event.stopPropagation();
    },
    options,
  );
};

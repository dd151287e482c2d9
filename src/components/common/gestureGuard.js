// A browser ends every drag or long press with a click. Gestures hold this guard so that it is not taken for a tap.
let isHeld = false;

export const isGestureUnderWay = () => isHeld;

/** Makes a gesture run on the JavaScript thread and hold the guard from its start until just after its end. */
export const guarded = (gesture, onStart) =>
  gesture
    .runOnJS(true)
    .onStart(() => {
      isHeld = true;
      onStart?.();
    })
    .onFinalize(() => {
      if (isHeld) setTimeout(() => (isHeld = false), 50);
    });

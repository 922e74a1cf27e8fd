// Touch gestures through the DevTools protocol. The page must be opened with `hasTouch`.
const STEP_LENGTH = 7;
/** Steps that take a touch past the distance at which a long press is cancelled. */
const SLOP_STEP_COUNT = 3;

/** A finger above the centre of `locator`. */
async function createFinger(locator) {
  const page = locator.page();
  const devTools = await page.context().newCDPSession(page);
  // A trial action waits until the element is visible and has stopped moving.
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  let point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  async function dispatchTouch(type, touchPoints) {
    await devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
    await page.evaluate("new Promise(requestAnimationFrame)");
  }

  return {
    press: () => dispatchTouch("touchStart", [point]),
    move(step) {
      point = { x: point.x + step.x, y: point.y + step.y };
      return dispatchTouch("touchMove", [point]);
    },
    release: () => dispatchTouch("touchEnd", []),
  };
}

function splitIntoSteps(deltaX, deltaY) {
  const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / STEP_LENGTH);
  return Array(stepCount).fill({ x: deltaX / stepCount, y: deltaY / stepCount });
}

/** Holds a finger on the centre of `locator`. */
export async function startTouch(locator) {
  const finger = await createFinger(locator);
  await finger.press();
  return {
    async moveBy(deltaX, deltaY) {
      for (const step of splitIntoSteps(deltaX, deltaY)) await finger.move(step);
    },
    release: finger.release,
  };
}

export async function swipeBy(locator, deltaX, deltaY) {
  const finger = await createFinger(locator);
  const steps = splitIntoSteps(deltaX, deltaY);
  // Sent together, so that a slow machine cannot turn the swipe into a long press.
  await Promise.all([finger.press(), ...steps.slice(0, SLOP_STEP_COUNT).map(finger.move)]);
  for (const step of steps.slice(SLOP_STEP_COUNT)) await finger.move(step);
  await finger.release();
}

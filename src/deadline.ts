/** Settles as `work` does or, once `wait` ms have passed, as `whenLate` does. The work goes on. */
export async function withDeadline<T>(
  work: Promise<T>,
  wait: number,
  whenLate: () => T,
): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, wait);
  });
  try {
    return await Promise.race([work, deadline.then(whenLate)]);
  } finally {
    clearTimeout(timer);
  }
}

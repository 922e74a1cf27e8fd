import { act } from "@testing-library/react-native";

/** Under fake timers: lets `duration` pass, and every promise and render settle. */
export function pass(duration = 0): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(duration));
}

/** Does something outside React, then lets what it started settle. */
export async function perform(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await pass();
}

/** A promise that the test resolves when it chooses. */
export function held<T = void>() {
  let release!: (value: T) => void;
  const promise = new Promise<T>((resolve) => (release = resolve));
  return { promise, release };
}

import { act, renderRouter, screen } from "expo-router/testing-library";
import { installServices } from "@/services";
import { createFakeServices } from "./fakeServices";

export { act, fireEvent, screen, waitFor, within } from "expo-router/testing-library";

/** Launches the whole app at an address, on fake services, and lets its first requests land. */
export async function renderApp(initialUrl: string, fake = createFakeServices()) {
  installServices(fake);
  renderRouter("./src/app", { initialUrl });
  await screen.findAllByRole("heading");
  await act(() => jest.advanceTimersByTimeAsync(100));
  return fake;
}

import { createFavouriteItems } from "../../dev/browser/favouritesStorage";
import { createFakeServices } from "../support/fakeServices";
import { createFakeStorage } from "../support/fakeStorage";
import { fireEvent, screen } from "../support/renderApp";
import { perform } from "../support/timing";

export function createServicesWithFavourites(stations, options = {}) {
  const storage = createFakeStorage(createFavouriteItems(stations.map(({ id }) => id)));
  return createFakeServices({ storage, ...options });
}

export const pressButton = (name) =>
  perform(() => fireEvent.press(screen.getByRole("button", { name })));

export const typeQuery = (text) =>
  perform(() => fireEvent.changeText(screen.getByLabelText("Search stations"), text));

import { createFakeServices } from "../support/fakeServices";
import { fireEvent, renderApp, screen } from "../support/renderApp";
import { perform } from "../support/timing";

const TEXT = "Please add my beach.";
const type = (text) =>
  perform(() => fireEvent.changeText(screen.getByLabelText("Your suggestion"), text));
const press = (name) => perform(() => fireEvent.press(screen.getByRole("button", { name })));

test("too long shows at once, too short on Send, and a failed save keeps the text", async () => {
  const { storage, suggestions } = await renderApp("/suggest");
  await type("a".repeat(2001));
  expect(screen.getByText("Keep it to 2000 characters.")).toBeVisible();

  await type(" Hi 🌊 ");
  expect(screen.getByText("4 / 2000")).toBeVisible();
  expect(screen.queryByText(/at least/)).toBeNull();
  await press("Send");
  expect(screen.getByText("Write at least 10 characters.")).toBeVisible();

  await type(TEXT);
  expect(screen.queryByText(/at least/)).toBeNull();
  storage.fail("write");
  await press("Send");
  expect(screen.getByText(/^Not sent/)).toBeVisible();
  expect(screen.getByDisplayValue(TEXT)).toBeVisible();
  expect(suggestions.send).not.toHaveBeenCalled();
});

test("a failed suggestion can be deleted, brought back and sent again", async () => {
  const fake = createFakeServices();
  fake.suggestions.send.mockRejectedValue(new Error("Refused."));
  await renderApp("/suggest", fake);
  await type(TEXT);
  await press("Send");
  expect(screen.getByText("Attempt 1 of 3 failed. Refused.")).toBeVisible();
  await perform(fake.foreground);
  await perform(fake.foreground);
  expect(screen.getByText("Failed")).toBeVisible();

  await press("Delete");
  expect(screen.queryByText(TEXT)).toBeNull();
  await press("Undo");
  fake.suggestions.send.mockResolvedValue();
  await press("Send again");
  expect(screen.getByText("Sent")).toBeVisible();
  expect(screen.getByText(TEXT)).toBeVisible();
});

import { renderHook } from "@testing-library/react-native";
import { sendAgain } from "@/suggestions/delivery";
import { chooseCategory, writeDraft } from "@/suggestions/hooks/useDraft";
import { queueRecord } from "@/suggestions/hooks/useQueue";
import { submitDraft } from "@/suggestions/outbox";
import { HOUR, MINUTE, toIso } from "@/time";
import { useToast } from "@/ui/useToast";
import { NOW } from "../support/replies";
import { startData } from "../support/startData";
import { held, pass, perform } from "../support/timing";

jest.useFakeTimers();

const TEXT = "Please add my beach.";
const newest = () => queueRecord.value()[0];
const toast = () => renderHook(useToast).result.current?.text;

async function submit(text = TEXT) {
  writeDraft(text);
  await perform(submitDraft);
}

async function reconnect(fake) {
  await perform(() => fake.setOnline(false));
  await perform(() => fake.setOnline(true));
}

async function refusing() {
  const fake = await startData();
  fake.suggestions.send.mockRejectedValue(new Error("Refused."));
  return fake;
}

test("only the id, category, trimmed text and time are sent", async () => {
  const { suggestions } = await startData();
  chooseCategory("other");
  await submit(`  ${TEXT}\n`);
  expect(suggestions.send.mock.calls).toEqual([
    [{ id: newest().id, category: "other", text: TEXT, createdAt: toIso(NOW) }],
  ]);
  expect(newest().status).toBe("sent");
  expect(toast()).toMatch(/Suggestion sent/);
});

test("time, restarts and returns to the app use no attempt while offline", async () => {
  const { storage } = await startData({ online: false });
  await submit();
  const fake = await startData({ storage, online: false });
  await perform(fake.foreground);
  await pass(HOUR);
  expect(newest()).toMatchObject({ status: "queued", failedAttempts: 0 });

  await reconnect(fake);
  expect(newest().status).toBe("sent");
  expect(fake.suggestions.send).toHaveBeenCalledTimes(1);
});

test("a call cut off by losing the connection uses no attempt", async () => {
  const fake = await startData();
  fake.suggestions.send.mockImplementationOnce(async () => {
    fake.setOnline(false);
    throw new Error("The server could not be reached.");
  });
  await submit();
  expect(newest()).toMatchObject({ status: "queued", failedAttempts: 0 });
});

test("the third failure is the last, and keeps the text", async () => {
  const fake = await refusing();
  await submit();
  await reconnect(fake);
  expect(newest()).toMatchObject({ status: "queued", failedAttempts: 2 });
  await pass(5 * MINUTE);
  expect(newest()).toMatchObject({ status: "failed", text: TEXT, error: "Refused." });
  expect(toast()).toMatch(/could not be sent/);

  await reconnect(fake);
  await pass(HOUR);
  expect(fake.suggestions.send).toHaveBeenCalledTimes(3);
});

test("a launch sends what is waiting, and remembers its attempts", async () => {
  const { storage } = await refusing();
  await submit();
  await startData({ storage });
  await pass();
  expect(newest()).toMatchObject({ status: "sent", failedAttempts: 1 });
});

test("sending again gives three more attempts under the same id", async () => {
  const fake = await refusing();
  await submit();
  await pass(HOUR);
  await perform(() => sendAgain(newest().id));
  await pass(HOUR);
  const ids = fake.suggestions.send.mock.calls.map(([{ id }]) => id);
  expect(ids).toEqual(Array(6).fill(newest().id));
});

test("an item has one call at a time", async () => {
  const fake = await startData();
  const reply = held();
  fake.suggestions.send.mockReturnValue(reply.promise);
  await submit();
  await reconnect(fake);
  await perform(fake.foreground);
  await perform(reply.release);
  expect(fake.suggestions.send).toHaveBeenCalledTimes(1);
});

test("the list keeps the latest 20 sent items, and every unsent one", async () => {
  const fake = await refusing();
  await submit();
  await pass(HOUR);
  fake.suggestions.send.mockResolvedValue();
  for (let count = 1; count <= 22; count++) await submit(`Suggestion ${count}`);
  const texts = queueRecord.value().map(({ text }) => text);
  expect(texts.slice(19)).toEqual(["Suggestion 3", TEXT]);
});

import { log } from "@/log";
import { STORAGE_PATIENCE } from "@/storage";
import { chooseCategory, draftRecord, writeDraft } from "@/suggestions/hooks/useDraft";
import { queueRecord } from "@/suggestions/hooks/useQueue";
import { submitDraft } from "@/suggestions/outbox";
import { startData } from "../support/startData";
import { held, pass, perform } from "../support/timing";

jest.useFakeTimers();
jest.spyOn(log, "warn").mockImplementation();

const TEXT = "Please add my beach.";
const draftText = () => draftRecord.value().text;
const sentIds = ({ suggestions }) => suggestions.send.mock.calls.map(([{ id }]) => id);

async function withDraft(text = TEXT) {
  const fake = await startData();
  await perform(() => writeDraft(text));
  return fake;
}

async function restart({ storage }) {
  storage.mend();
  const fake = await startData({ storage });
  await pass();
  return fake;
}

test("a draft survives a restart exactly as typed", async () => {
  const fake = await withDraft("Half a ");
  await perform(() => chooseCategory("interface"));
  await restart(fake);
  expect(draftRecord.value()).toMatchObject({ category: "interface", text: "Half a " });
});

test.each([
  ["invalid", "9 characters between spaces", "  too short  "],
  ["queued", "10 characters", "0123456789"],
  ["queued", "2000 emoji", "🌊".repeat(2000)],
  ["invalid", "2001 characters", "a".repeat(2001)],
])("%s: %s", async (submission, _, text) => {
  await withDraft(text);
  expect(await submitDraft()).toBe(submission);
  expect(draftText()).toBe(submission === "queued" ? "" : text);
});

test("whichever writes fail, after a restart the text reaches the server under one id", async () => {
  const WRITES = 3;
  for (let failing = 0; failing < 2 ** WRITES; failing++) {
    for (const online of [true, false]) {
      const before = await withDraft();
      let writes = 0;
      before.storage.intercept = (operation) => {
        if (operation === "write" && failing & (1 << writes++)) throw new Error("Disk I/O error");
      };
      before.setOnline(online);
      await perform(submitDraft);
      expect(writes).toBeLessThanOrEqual(WRITES);

      const after = await restart(before);
      const copies = [draftRecord.value(), ...queueRecord.value()].filter(({ text }) => text);
      expect(copies).toMatchObject([{ text: TEXT }]);
      await perform(submitDraft);
      expect(new Set([...sentIds(before), ...sentIds(after)]).size).toBe(1);
    }
  }
});

test("when the queue cannot be saved, nothing is sent and the draft stays", async () => {
  const fake = await withDraft();
  fake.storage.fail("write", "suggestion-queue");
  expect(await submitDraft()).toBe("not saved");
  expect([draftText(), queueRecord.value(), sentIds(fake)]).toEqual([TEXT, [], []]);
});

test("a queue that is first read during a failing save does not clear the draft", async () => {
  const { storage } = await withDraft();
  storage.fail("read", "suggestion-queue");
  await startData({ storage, online: false });
  storage.fail("write", "suggestion-queue");
  await perform(submitDraft);
  expect(draftText()).toBe(TEXT);
});

test("two presses of Send queue the text once", async () => {
  const fake = await withDraft();
  await perform(() => Promise.all([submitDraft(), submitDraft()]));
  expect(sentIds(fake)).toHaveLength(1);
});

test("what is typed while the queue is being saved stays in the draft", async () => {
  const fake = await withDraft();
  const save = held();
  fake.storage.intercept = () => save.promise;
  await perform(submitDraft);
  await perform(() => writeDraft("Another thing"));
  await perform(save.release);
  await restart(fake);
  expect(draftText()).toBe("Another thing");
  expect(queueRecord.value()).toMatchObject([{ text: TEXT, status: "sent" }]);
});

test("typing before a slow read ends keeps the stored draft too", async () => {
  const { storage } = await withDraft();
  const read = held();
  storage.intercept = (_, key) => key === "suggestion-draft" && read.promise;
  await startData({ storage });
  await pass(STORAGE_PATIENCE);
  ["A", "An", "", "Also ", "Also this"].forEach(writeDraft);
  await perform(read.release);
  expect(draftText()).toBe(`${TEXT}\n\nAlso this`);
});

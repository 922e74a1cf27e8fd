import { toIso } from "@/time";
import { harmless, withDatabase } from "../command";
import { failureReason } from "../http/errors";

try {
  const suggestions = await withDatabase((db) =>
    db.selectFrom("suggestions").selectAll().orderBy("received_at").orderBy("id").execute(),
  );
  for (const { id, category, text, received_at } of suggestions) {
    // Indented, so that no text can pass for another suggestion's heading.
    const lines = text.split(/\r?\n/).map((line) => `    ${harmless(line)}`);
    console.log([`${toIso(received_at.getTime())}  ${category}  ${id}`, ...lines, ""].join("\n"));
  }
  console.log(`Suggestions in the inbox: ${suggestions.length}`);
} catch (failure) {
  console.error(failureReason(failure));
  process.exitCode = 1;
}

import { test } from "node:test";
import { listRoutePaths } from "../support/routePaths";
import { DISPLAY_MODES } from "./displayModes";
import { assertPageAuditPasses, startApp } from "./support";

const app = await startApp();

// The en-US locale selects feet and the 12-hour clock, which give the widest text.
const displayModes = { ...DISPLAY_MODES, "320 pt": { width: 320, locale: "en-US" } };

for (const path of listRoutePaths()) {
  for (const [modeName, options] of Object.entries(displayModes)) {
    test(`${path} passes the page audit in ${modeName}`, async () => {
      await assertPageAuditPasses(await app.open(path, options));
    });
  }
}

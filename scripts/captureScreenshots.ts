// Captures the README's screenshots into docs/screenshots.
import path from "node:path";
import { searchStations } from "@/stations/search";
import { runWithBuiltApp, waitUntilIdle } from "./bench/paint";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../docs/screenshots");
const SCREENSHOTS = [
  { name: "summary", query: "newquay", tab: "", colorScheme: "light" },
  { name: "tides", query: "saint-malo", tab: "tides", colorScheme: "light" },
  { name: "surf", query: "hossegor", tab: "surf", colorScheme: "dark" },
  { name: "fish", query: "brest", tab: "fish", colorScheme: "dark" },
] as const;

await runWithBuiltApp(async (app) => {
  for (const { name, query, tab, colorScheme } of SCREENSHOTS) {
    const [station] = searchStations(query);
    const page = await app.open(`/station/${station.id}/${tab}`, {
      colorScheme,
      deviceScaleFactor: 2,
    });
    await waitUntilIdle(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  }
});

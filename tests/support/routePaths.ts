import { readdirSync } from "node:fs";
import { searchStations } from "@/stations/search";

/** One URL path for each route file in src/app. */
export function listRoutePaths(): string[] {
  return readdirSync("src/app", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) =>
      `/${file}`
        .replace(/(index)?\.tsx$/, "")
        .replace(/\(\w+\)\//, "")
        .replace("+not-found", "unknown-page")
        .replace("[id]", searchStations("capbreton")[0].id)
        .replace("[measure]", "water-temperature")
        .replace("[topic]", "surf"),
    );
}

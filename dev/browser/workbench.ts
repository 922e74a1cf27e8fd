import { execSync } from "node:child_process";
import { chromium, type BrowserContextOptions, type Page } from "playwright-core";
import { SWITCHES_OFF, type Switches } from "../switches";
import { serveApp, type ServedApp } from "./serveApp";

/** 08:40 on a Thursday in France. */
const FIXED_CLOCK = "2027-01-07T07:40:00Z";

export interface Phone extends BrowserContextOptions {
  width?: number;
  height?: number;
  textScale?: number;
  switches?: Partial<Switches>;
}

/** The built app in Chromium, against the dev server. */
export interface Workbench extends ServedApp {
  /** Resets the switches, and replaces the last phone with a new install opened at `path`. */
  open(path: string, phone?: Phone): Promise<Page>;
}

export function findChromium(): string {
  try {
    return (
      process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim()
    );
  } catch {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to the browser.");
  }
}

export async function startWorkbench(databaseUrl?: string): Promise<Workbench> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const served = await serveApp(databaseUrl);

  async function open(path: string, phone: Phone = {}): Promise<Page> {
    const { width = 390, height = 844, textScale = 1, switches, ...options } = phone;
    await Promise.all(browser.contexts().map((context) => context.close()));
    Object.assign(served.switches, SWITCHES_OFF, { clock: FIXED_CLOCK }, switches);

    const context = await browser.newContext({
      baseURL: served.url,
      viewport: { width, height },
      // Metric units and a 24-hour clock on first run. "en-US" gives the opposite.
      locale: "fr-FR",
      timezoneId: "Europe/Paris",
      ...options,
    });
    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    await devTools.send("Page.enable");
    await devTools.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
    await page.goto(path);
    await page.getByRole("heading").first().waitFor();
    return page;
  }

  async function stop(): Promise<void> {
    await browser.close();
    await served.stop();
  }

  return { ...served, open, stop };
}

// Renders the icon and splash PNGs in assets/images from the SVGs beside them.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "playwright-core";
import { findChromium } from "../dev/browser/workbench";

const IMAGE_DIRECTORY = path.join(import.meta.dirname, "../assets/images");
const SIZE_PX = 1024;

// The SVGs include the margin that Android's launcher crops.
const CROP_CSS = "scale: 1.5";
const OUTPUTS = [
  { png: "icon.png", svg: "icon.svg", css: CROP_CSS },
  { png: "adaptive-icon.png", svg: "icon.svg", css: "" },
  { png: "monochrome-icon.png", svg: "monochrome-icon.svg", css: "" },
  { png: "splash.png", svg: "icon.svg", css: `${CROP_CSS}; clip-path: inset(16.67% round 15%)` },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const { png, svg, css } of OUTPUTS) {
  const svgMarkup = await readFile(path.join(IMAGE_DIRECTORY, svg), "utf8");
  await page.setContent(`<style>svg { position: fixed; inset: 0; ${css} }</style>${svgMarkup}`);
  await page.screenshot({ path: path.join(IMAGE_DIRECTORY, png), omitBackground: true });
}
await browser.close();

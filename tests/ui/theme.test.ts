import { PALETTES, tint } from "@/ui/theme";

const TEXT_TONES = [
  "text",
  "quiet",
  "action",
  "tide",
  "swell",
  "fish",
  "good",
  "caution",
  "warning",
];

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

// axe cannot judge text inside charts, so the palette itself is checked.
test.each(Object.entries(PALETTES))(
  "%s text keeps 4.5:1 on every ground and its own tint",
  (_, colours) => {
    for (const tone of TEXT_TONES) {
      const ink = channels(colours[tone]);
      const alpha = channels(tint(colours[tone]))[3];
      const tinted = channels(colours.card).map((c, at) => c + (ink[at] - c) * alpha);
      for (const ground of [tinted, ...[colours.page, colours.card, colours.night].map(channels)]) {
        expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
      }
    }
  },
);

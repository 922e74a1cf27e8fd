/** The options of `app.open` under which each screen state is audited. */
export const DISPLAY_MODES = {
  "the light theme": {},
  "the dark theme": { colorScheme: "dark" },
  "320 pt with 200% text": { width: 320, height: 568, textScale: 2, locale: "en-US" },
};

import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";

// A folder imports only from the rows below its own.
const LAYERS = [
  ["app"],
  ["root", "device"],
  ["home", "map", "station-view", "summary"],
  ["surf", "fish", "marine"],
  ["tides", "barometer", "wind", "weather"],
  ["sky", "help", "suggestions"],
  ["forecast"],
  ["stations", "settings"],
  ["ui"],
];

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});
const folders = (names) => ({
  regex: `^(@|\\.)/(${names.join("|")})/`,
  message: "Imports run down the layers in CONTRIBUTING.md, never up or sideways.",
});
const parentPaths = { regex: "^\\.\\./", message: "Import from src/ with @/." };
const devFolder = { regex: "(^|/)dev/", message: "Only tests and scripts import dev/." };
const reactCode = {
  regex: "^(react|expo|valtio)|^@/(ui|.*/(components|hooks))/",
  message: "The server imports only React-free modules.",
};

const layerRules = LAYERS.flatMap((layer, depth) =>
  layer.map((folder) => {
    const notBelow = LAYERS.slice(0, depth + 1).flat();
    const others = notBelow.filter((name) => name !== folder);
    return forbid([`src/${folder}/**`], folders(others), parentPaths);
  }),
);

export default defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "**/expo-env.d.ts"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  { files: ["**/*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  ...layerRules,
  forbid(["src/*.{ts,tsx}"], folders(LAYERS.flat()), parentPaths),
  forbid(["server/**"], devFolder, reactCode),
  forbid(["index.ts"], devFolder),
]);

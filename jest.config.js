const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "standard-navigation",
  "p-limit",
  "yocto-queue",
];

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  testMatch,
  // These folders run on Node's own test runner.
  testPathIgnorePatterns: ["<rootDir>/tests/(server|scripts|dev|browser)/"],
  setupFilesAfterEnv: ["<rootDir>/tests/setup.ts"],
  moduleNameMapper: {
    "^@/assets/(.*)$": "<rootDir>/assets/$1",
    "^@/(.*)$": "<rootDir>/src/$1",
    // The "react-native" entries that Metro resolves. Jest's default, "main", is a precompiled build.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join("|")})`],
});

export default {
  testTimeout: 120_000,
  // Logic is the same on both platforms, so only components run twice.
  projects: [
    project("ios", ["<rootDir>/tests/**/*.test.{ts,tsx}"]),
    project("android", ["<rootDir>/tests/**/*.test.tsx"]),
  ],
};

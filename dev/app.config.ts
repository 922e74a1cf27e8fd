import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";

const config: ExpoConfig = {
  name: "Foreshore",
  slug: "foreshore-dev",
  scheme: "foreshore",
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../assets/images/splash.png" },
};

export default config;

import type { ExpoConfig } from "expo/config";
import { withAndroidManifest } from "expo/config-plugins";
import { version } from "./package.json";

const APP_ID = "app.foreshore.mobile";
/** The App Store and Google Play require a higher build number for each upload. */
const BUILD_NUMBER = 1;

function validateApiUrl(apiUrl: string | undefined, isRelease: boolean): void {
  const hint = "Set it to the server's base URL, such as https://tides.example.org.";
  if (!apiUrl) throw new Error(`EXPO_PUBLIC_API_URL is not set. ${hint}`);
  if (!/^https?:\/\/[^\s?#@]+$/i.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTP(S) URL without credentials, query or fragment. ${hint}`,
    );
  }
  if (isRelease && new URL(apiUrl).protocol !== "https:") {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}", but release builds block cleartext HTTP. Use https://.`,
    );
  }
}

/** A config plugin. Without `apiKey`, react-native-maps crashes on Android when the map mounts. */
function withRequiredMapsKey(config: ExpoConfig, apiKey: string | undefined): ExpoConfig {
  return withAndroidManifest(config, (manifest) => {
    if (apiKey) return manifest;
    throw new Error("ANDROID_MAPS_API_KEY is not set. Set it to a Maps SDK for Android key.");
  });
}

export default function createAppConfig(): ExpoConfig {
  const nodeEnv = process.env.NODE_ENV;
  // Some Expo commands evaluate this file once before they set NODE_ENV and load the .env files.
  if (nodeEnv) validateApiUrl(process.env.EXPO_PUBLIC_API_URL?.trim(), nodeEnv === "production");
  const mapsApiKey = process.env.ANDROID_MAPS_API_KEY?.trim();

  const config: ExpoConfig = {
    name: "Foreshore",
    slug: "foreshore",
    scheme: "foreshore",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    experiments: { typedRoutes: true },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/monochrome-icon.png",
        backgroundColor: "#0C2B47",
      },
      // Expo's template and libraries declare these permissions, but the app uses none of them.
      blockedPermissions: [
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      "expo-router",
      ["expo-localization", { supportsRTL: false }],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Foreshore uses your location to list the stations nearest to you. It never leaves your phone.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never shown. expo-location links Core Motion, so the App Store requires this string.
          motionUsagePermission: "Foreshore does not read your motion or fitness activity.",
        },
      ],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash.png",
          imageWidth: 128,
          backgroundColor: "#F2F5F8",
          dark: { image: "./assets/images/splash.png", backgroundColor: "#07131D" },
        },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey: mapsApiKey }],
    ],
  };
  return withRequiredMapsKey(config, mapsApiKey);
}

import { concurrently } from "concurrently";
import { LOCAL_EXPO } from "./expoEnvironment";

const PORT = process.env.PORT ?? "4780";
const APP_PORT = process.env.APP_PORT ?? "8081";
const apiUrl = `http://127.0.0.1:${PORT}`;

console.log(`Open http://localhost:${APP_PORT} (the first load takes a minute to build).`);
console.log(`Switches for faults, the clock and sample weather: ${apiUrl}/dev`);

const { result } = concurrently(
  [
    { name: "server", command: "node --import tsx dev/server/main.ts", env: { PORT } },
    {
      name: "app",
      command: `expo start --localhost --port ${APP_PORT}`,
      cwd: import.meta.dirname,
      // Metro cannot serve a lazy bundle for a module outside dev/, such as the map's coastlines.
      env: { ...LOCAL_EXPO, EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_METRO_LAZY: "1" },
    },
  ],
  { killOthersOn: ["failure", "success"] },
);

// Each command has already printed why it stopped.
await result.catch(() => (process.exitCode = 1));

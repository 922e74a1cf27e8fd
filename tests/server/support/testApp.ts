import { createSampleModels } from "../../../dev/server/sample/sampleModels";
import { SWITCHES_OFF } from "../../../dev/switches";
import { createApp } from "../../../server/app";
import { readSettings } from "../../../server/settings";
import { BREST } from "./stations";

export const TIDES_PATH = `/stations/${BREST.id}/tides?from=2027-01-07&to=2027-01-07`;
export const FORECAST_PATH = `/stations/${BREST.id}/forecast`;

export const SUGGESTION = {
  id: "5d1c3c0e-8a43-4b7e-9c55-0e2f6a7b8c9d",
  category: "data",
  text: "Please add the Glénan islands.",
  createdAt: "2027-01-07T13:00:00+01:00",
};

/** The real API over sample weather. `models` and `inbox` in the options replace the stand-ins. */
export async function createTestApp({ environment = {}, ...stores } = {}) {
  const clock = { time: Date.parse("2027-01-07T12:00:00Z") };
  const switches = { ...SWITCHES_OFF };
  const logLines = [];
  const now = () => clock.time;
  const models = stores.models ?? createSampleModels({ now, switches });
  const app = await createApp({
    models,
    inbox: stores.inbox ?? { add: async () => {} },
    now,
    settings: readSettings({ RATE_LIMIT_PER_MINUTE: "1000000", ...environment }),
    logger: { level: "trace", stream: { write: (line) => logLines.push(line) } },
  });
  return { app, models, clock, switches, readLog: () => logLines.join("") };
}

export function postSuggestion(app, payload = SUGGESTION) {
  const headers = { "content-type": "application/json" };
  return app.inject({ method: "POST", url: "/suggestions", headers, payload });
}

import { clockText } from "@/dateText";
import { formatTurn, getTidePreview } from "@/tides/tidePreview";
import { calendarDay } from "@/time";
import { unitsFor } from "@/units";
import { NOW, testStation } from "../support/replies";

const TODAY = calendarDay("2027-01-07", "Europe/Paris");

test.each([
  ["noGauge", { gauge: null, meanSpringRange_m: null }, "fresh"],
  ["tideless", { meanSpringRange_m: 0.09 }, "loading"],
  ["loading", {}, "loading"],
  ["offline", {}, "stale"],
  ["error", {}, "error"],
])("with no tides, the status is %s for station %j in state %s", (status, overrides, state) => {
  const preview = getTidePreview(testStation(overrides), { data: null, state }, TODAY, NOW);
  expect(preview).toEqual({ status });
});

test("a turn after the station's midnight is titled as tomorrow's", () => {
  const format = {
    ...unitsFor({ heightUnit: "m" }),
    time: (time, zone) => clockText(time, zone, true),
  };
  const turn = { type: "LOW", time: Date.parse("2027-01-07T23:24:00Z"), height_m: -0.4 };
  expect(formatTurn(turn, TODAY, format)).toEqual({
    title: "Low tomorrow",
    time: "00:24",
    height: "−0.40 m",
  });
});

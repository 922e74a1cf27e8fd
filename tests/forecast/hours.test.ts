import { hourAt, hoursIn, seaHourAt } from "@/forecast/hours";
import { UNKNOWN_HOUR, UNKNOWN_WEATHER } from "@/forecastSchema";
import { calendarDay, HOUR, MINUTE } from "@/time";
import { NOW, testForecast, testStation } from "../support/replies";

const forecast = testForecast(testStation(), { hour: (time) => ({ temp_c: (time - NOW) / HOUR }) });

test("an instant gives the hour that it falls in", () => {
  expect(hourAt(forecast, NOW + 59 * MINUTE)).toMatchObject({ time: NOW, temp_c: 0 });
  expect(hourAt(forecast, NOW + HOUR).temp_c).toBe(1);
  expect(seaHourAt(forecast, NOW).wind_kph).toBe(30);
});

test("hours beyond either end of the forecast are there, and unknown", () => {
  const start = forecast.hourly[0].time - HOUR;
  const beyond = forecast.hourly.at(-1).time + HOUR;
  const span = { start, end: beyond + HOUR };
  expect(hoursIn(forecast, span)).toEqual([
    { ...UNKNOWN_HOUR, time: start },
    ...forecast.hourly,
    { ...UNKNOWN_HOUR, time: beyond },
  ]);
  expect(seaHourAt(forecast, beyond)).toEqual({ ...UNKNOWN_WEATHER, time: beyond });
});

test.each([
  ["Europe/Paris", "2027-03-28", 23],
  ["Europe/Paris", "2027-10-31", 25],
  ["Asia/Kolkata", "2027-01-07", 24],
])("%s on %s has %i known hours", (timezone, date, count) => {
  const day = calendarDay(date, timezone);
  const hours = hoursIn(testForecast(testStation({ timezone }), { now: day.start }), day);
  expect(hours.map(({ temp_c }) => temp_c)).toEqual(Array(count).fill(18.2));
});

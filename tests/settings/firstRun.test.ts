import { firstRunChoices } from "@/settings/firstRun";

const NO_HINTS = {
  region: null,
  measurementSystem: null,
  temperatureUnit: null,
  uses24hourClock: null,
};

test.each([
  ["US", "ft", "mph", "inHg", "F", false],
  ["GB", "m", "mph", "hPa", "C", true],
  ["AU", "m", "kmh", "hPa", "C", false],
  ["FR", "m", "kmh", "hPa", "C", true],
  [null, "m", "kmh", "hPa", "C", true],
])(
  "region %s alone gives %s, %s, %s and °%s",
  (region, heightUnit, speedUnit, pressureUnit, tempUnit, clock24) => {
    expect(firstRunChoices({ ...NO_HINTS, region })).toEqual({
      heightUnit,
      speedUnit,
      pressureUnit,
      tempUnit,
      clock24,
    });
  },
);

test("the phone's own preferences beat its region", () => {
  const choices = firstRunChoices({
    region: "US",
    measurementSystem: "metric",
    temperatureUnit: "celsius",
    uses24hourClock: true,
  });
  expect(choices).toMatchObject({ heightUnit: "m", tempUnit: "C", clock24: true });
});

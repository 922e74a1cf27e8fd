import { unitsFor } from "@/units";

const METRIC = { heightUnit: "m", speedUnit: "kmh", pressureUnit: "hPa", tempUnit: "C" };
const units = (choice = {}) => unitsFor({ ...METRIC, ...choice });

test("tide heights convert to feet with their sign", () => {
  expect([2.16, -0.49].map(units().tideHeight.text)).toEqual(["2.16 m", "−0.49 m"]);
  expect([2.16, -0.49].map(units({ heightUnit: "ft" }).tideHeight.text)).toEqual([
    "7.1 ft",
    "−1.6 ft",
  ]);
});

test("a height just under zero never reads as minus zero", () => {
  expect(units().height.number(-0.01)).toBe("0.0");
});

test("a missing value is a dash with no unit, also where zero converts to 32", () => {
  expect(units({ tempUnit: "F" }).temperature.text(null)).toBe("–");
  expect(units({ tempUnit: "F" }).temperature.text(0)).toBe("32 °F");
});

test("one hectopascal stays visible in inches of mercury", () => {
  const { pressure } = units({ pressureUnit: "inHg" });
  expect([1012, 1011, 1010, 1009].map(pressure.number)).toEqual([
    "29.88",
    "29.85",
    "29.83",
    "29.80",
  ]);
  expect(units({ pressureUnit: "mmHg" }).pressure.text(1013.25)).toBe("760 mmHg");
});

test.each([
  ["kn", "54 kn"],
  ["ms", "28 m/s"],
  ["mph", "62 mph"],
])("100 km/h in %s is %s", (speedUnit, text) => {
  expect(units({ speedUnit }).speed.text(100)).toBe(text);
});

test("feet bring inches of rain and miles", () => {
  const { rain, distance } = units({ heightUnit: "ft" });
  expect([rain.text(25.4), distance.text(16.1)]).toEqual(["1.00 in", "10 mi"]);
});

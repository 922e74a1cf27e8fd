import { swellFields, wavePower } from "@/waves";

test("1.4 m at 9 s carries 8.6 kW a metre", () => {
  expect(wavePower({ height_m: 1.4, period_s: 9, dir_deg: 0 })).toBeCloseTo(8.6, 1);
});

test("a lower, longer swell leads when it has more power", () => {
  const short = { height_m: 1.2, period_s: 6, dir_deg: 10 };
  const long = { height_m: 1, period_s: 16, dir_deg: 270 };
  expect(swellFields([short, long])).toMatchObject({ swell_m: 1, swells: [long, short] });
});

test("a sea with no swell has a height of 0 and no direction or period", () => {
  expect(swellFields([])).toEqual({
    swell_m: 0,
    swellDir_deg: null,
    swellPeriod_s: null,
    swells: [],
  });
});

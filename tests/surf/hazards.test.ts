import { findNextHazard } from "@/surf/hazards";
import { HOUR } from "@/time";
import { createHours, GALE, STRONG_OFFSHORE_WIND } from "./fixtures";

const HOURS = createHours([{}, STRONG_OFFSHORE_WIND, {}, GALE, {}]);

test.each([
  [0, { hazard: "strong offshore", time: HOUR }],
  [1.5, { hazard: "strong offshore", time: HOUR }],
  [2, { hazard: "gale", time: 3 * HOUR }],
  [4, null],
])("findNextHazard at hour %d returns %j", (hour, expected) => {
  expect(findNextHazard(HOURS, hour * HOUR)).toEqual(expected);
});

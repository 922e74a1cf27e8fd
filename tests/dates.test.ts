import { addMonths, datesFromTo, lastDateOf } from "@/dates";

test("months roll over the year and know leap days", () => {
  expect(addMonths("2027-11", 3)).toBe("2028-02");
  expect(lastDateOf("2028-02")).toBe("2028-02-29");
});

test("a range of dates includes both ends", () => {
  expect(datesFromTo("2027-12-31", "2028-01-01")).toEqual(["2027-12-31", "2028-01-01"]);
});

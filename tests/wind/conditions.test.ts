import { getWindCondition } from "@/wind/conditions";

test.each([
  [0.9, 0, "Calm"],
  [1, 1, "Light air"],
  [28.6, 4, "Moderate breeze"],
  [29, 5, "Fresh breeze"],
  [62, 8, "Gale"],
  [89, 10, "Storm"],
  [250, 12, "Hurricane force"],
])("%d km/h is force %d, %s", (speed, force, name) => {
  expect(getWindCondition(speed, "land")).toMatchObject({ force, name });
});

test.each([
  ["land", "Small trees sway"],
  ["sea", "Many whitecaps"],
])("the effect of force 5 on %s is %s", (surface, expected) => {
  expect(getWindCondition(30, surface).effect).toBe(expected);
});

test("a missing speed has no condition", () => {
  expect(getWindCondition(null, "sea")).toBeNull();
});

import { buildArrowPath } from "@/surf/chartPaths";

test.each([
  [270, "right", "105.5 100"],
  [45, "down and left", "96.1 103.9"],
  [359, "down", "100.1 105.5"],
])("a chart arrow from %d° points %s", (from_deg, _, expectedTip) => {
  expect(buildArrowPath(100, 100, from_deg)).toContain(`M${expectedTip}L`);
});

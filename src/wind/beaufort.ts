/** Where forces 1 to 12 begin. */
const FORCE_FROM_KPH = [1, 6, 12, 20, 29, 39, 50, 62, 75, 89, 103, 118];

/** Give it the speed as served: rounding first would move 28.6 km/h up a force. */
export function beaufortForce(kph: number): number {
  return FORCE_FROM_KPH.filter((threshold) => kph >= threshold).length;
}

/** Moves label centres, given left to right, just enough that none overlap or leave the chart. */
export function spreadLabels(
  centres: readonly number[],
  labelWidth: number,
  width: number,
): number[] {
  const spread = [...centres];
  for (let at = 0; at < spread.length; at++) {
    spread[at] = Math.max(spread[at], at === 0 ? labelWidth / 2 : spread[at - 1] + labelWidth);
  }
  for (let at = spread.length - 1; at >= 0; at--) {
    const isLast = at === spread.length - 1;
    spread[at] = Math.min(
      spread[at],
      isLast ? width - labelWidth / 2 : spread[at + 1] - labelWidth,
    );
  }
  return spread;
}

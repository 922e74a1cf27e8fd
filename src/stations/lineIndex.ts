/** Lines of text, searched as one string so that the engine's own `indexOf` does the work. */
export interface LineIndex {
  lines: string[];
  /** The numbers of the lines that contain the text, in order. */
  containing(needle: string): Generator<number>;
}

function lineAt(starts: readonly number[], offset: number): number {
  let low = 0;
  let high = starts.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (starts[middle] <= offset) low = middle;
    else high = middle;
  }
  return low;
}

export function indexLines(text: string): LineIndex {
  const lines = text.split("\n");
  const starts = [0];
  for (let line = 0; line < lines.length; line++)
    starts.push(starts[line] + lines[line].length + 1);

  return {
    lines,
    *containing(needle) {
      let offset = text.indexOf(needle);
      while (offset >= 0) {
        const line = lineAt(starts, offset);
        yield line;
        offset = text.indexOf(needle, starts[line + 1]);
      }
    },
  };
}

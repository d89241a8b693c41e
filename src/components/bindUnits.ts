const NO_BREAK_SPACE = '\u00A0';
const NUMBER_BEFORE_UNIT =
  /(\d) (?=[%°]|(?:W|k?Wh|V|kB|MB|dBm|h|m|min|s|AM|PM)\b)/g;

/** Replaces the space between a number and its unit, so that a line never breaks there. */
export function bindUnits(text: string): string {
  return text.replace(NUMBER_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
}

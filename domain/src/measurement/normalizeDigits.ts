/** Code points of zero in the Arabic, Persian, Bengali, Burmese and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x09e6, 0x1040, 0xff10];

/** Replaces the digits of the supported languages' scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find(
      (start) => codePoint >= start && codePoint <= start + 9,
    );
    return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
  });
}

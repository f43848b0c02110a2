export const FRACTION_KEYS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];
export const SIXTEENTH_KEY = '+1/16';
export const BACKSPACE_KEY = 'backspace';

const DECIMAL_ENTRY_PATTERN = /^\d{1,3}(\.\d{0,3})?$/;

function splitMixedNumber(text: string): { whole: string; sixteenthCount: number } {
  const match = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(text);
  if (match) {
    return { whole: match[1] ?? '', sixteenthCount: (16 * Number(match[2])) / Number(match[3]) };
  }
  return { whole: text.split('.')[0] ?? '', sixteenthCount: Math.floor((Number(text) % 1) * 16) };
}

function joinMixedNumber(whole: string, sixteenthCount: number): string {
  return sixteenthCount === 0 ? whole : `${whole} ${sixteenthCount}/16`.trim();
}

/**
 * Returns the text of a measurement after a key press. While `isEditing` is false, a digit replaces
 * the text, as it does when the text already ends in a fraction.
 */
export function applyKeypadKey(text: string, key: string, isEditing: boolean): string {
  const { whole, sixteenthCount } = splitMixedNumber(text);
  const hasFraction = text.includes('/');

  if (key === BACKSPACE_KEY) return hasFraction ? whole : text.slice(0, -1);
  if (key === SIXTEENTH_KEY) return joinMixedNumber(whole, Math.min(sixteenthCount + 1, 15));
  if (FRACTION_KEYS.includes(key)) return `${whole} ${key}`.trim();

  const prefix = isEditing && !hasFraction ? text : '';
  const nextText = prefix === '' && key === '.' ? '0.' : prefix + key;
  return DECIMAL_ENTRY_PATTERN.test(nextText) ? nextText : text;
}

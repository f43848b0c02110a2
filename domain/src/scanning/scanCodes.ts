const AIM_PREFIX_PATTERN = /^\][A-Za-z][0-9A-Za-z]/;
const GROUP_SEPARATOR = '\u001d';

/**
 * Returns the form in which codes are stored for lookup and compared. Case is folded for ASCII
 * only, so that the result does not depend on a locale.
 */
export function getCodeKey(code: string): string {
  return code.trim().replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

/** Removes what a scanner adds to a label's text: terminators, an AIM prefix and GS characters. */
export function cleanScannedCode(scannedText: string): string {
  return scannedText.trim().replace(AIM_PREFIX_PATTERN, '').replaceAll(GROUP_SEPARATOR, '').trim();
}

/** Returns the code keys that `scannedText` can match, the most exact first. */
export function getLookupKeys(scannedText: string): string[] {
  const cleanKey = getCodeKey(cleanScannedCode(scannedText));
  const keys = [getCodeKey(scannedText), cleanKey];
  // A UPC-A is an EAN-13 with a leading zero, and scanners report either form.
  if (/^\d{12}$/.test(cleanKey)) keys.push(`0${cleanKey}`);
  if (/^0\d{12}$/.test(cleanKey)) keys.push(cleanKey.slice(1));
  return [...new Set(keys)].filter((key) => key !== '');
}

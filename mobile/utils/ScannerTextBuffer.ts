const TERMINATOR_PATTERN = /[\r\n\t]/;
/** A field that ignored `clear()` did so because of new keys, and reports them within this time. */
const CLEAR_TIMEOUT_MS = 250;

/**
 * Splits the text of a scanner field into codes. Android ignores `clear()` once further keys have
 * arrived, so the field may still start with text that was already read.
 */
export class ScannerTextBuffer {
  private consumedText = '';
  private resetTimeout: ReturnType<typeof setTimeout> | undefined;

  /** Returns the new codes in `fieldText` that a CR, LF or Tab ends, and the text after them. */
  readCodes(fieldText: string): { codes: string[]; remainder: string } {
    clearTimeout(this.resetTimeout);
    const offset = fieldText.startsWith(this.consumedText) ? this.consumedText.length : 0;
    const parts = fieldText.slice(offset).split(TERMINATOR_PATTERN);
    const remainder = parts.pop() ?? '';
    this.consumedText = fieldText.slice(0, fieldText.length - remainder.length);
    return { codes: parts.filter((code) => code.trim() !== ''), remainder };
  }

  /** Returns every new code in `fieldText` after the Enter key, which adds no character. */
  submitCodes(fieldText: string): string[] {
    const { codes } = this.readCodes(`${fieldText}\n`);
    this.consumedText = fieldText;
    return codes;
  }

  /** Call with the field's `clear()`, so that a later code may start with an earlier one. */
  expectClear(): void {
    this.resetTimeout = setTimeout(() => {
      this.consumedText = '';
    }, CLEAR_TIMEOUT_MS);
  }
}

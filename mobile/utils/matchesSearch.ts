/** Folds case and Latin diacritics, so that "dut chi" finds "Đứt chỉ" and "IGNE" finds "iğne". */
function foldSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/ı/g, 'i');
}

/** Returns true when every word of `query` occurs in one of `texts`. */
export function matchesSearch(query: string, texts: readonly (string | undefined)[]): boolean {
  const searchableText = foldSearchText(texts.join(' '));
  return foldSearchText(query)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}

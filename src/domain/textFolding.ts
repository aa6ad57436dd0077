/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ' };

/** Removes case and the accents of Latin, Greek and Cyrillic letters. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[øłđıßς]|[\u0300-\u036f]/g, character => BASE_LETTERS[character] ?? '');
}

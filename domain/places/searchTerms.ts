import { deburr } from 'es-toolkit';

const EXPANSIONS = new Map([
  ['st', ['saint']],
  ['ste', ['sainte']],
  ['pt', ['point', 'port']],
  ['ft', ['fort']],
  ['mt', ['mount']],
  ['hbr', ['harbor']],
  ['harbour', ['harbor']],
]);

/** Splits `text` into lower-case words without accents or punctuation. */
export function tokenizeName(text: string): string[] {
  const plainText = deburr(text)
    .normalize('NFD')
    .replace(/[\p{M}'‘’ʻ`]/gu, '');
  return plainText.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns `word` and the words that it abbreviates. Both names and queries are expanded. */
export function expandWord(word: string): string[] {
  return [word, ...(EXPANSIONS.get(word) ?? [])];
}

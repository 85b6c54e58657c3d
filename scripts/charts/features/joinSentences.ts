import { compact, uniq } from 'es-toolkit';

/** Joins the phrases that are present as sentences, or returns null when there is none. */
export function joinSentences(phrases: (string | undefined)[]): string | null {
  const sentences = uniq(compact(phrases)).map(phrase => phrase.trim().replace(/\.?$/, '.'));
  return sentences.join(' ') || null;
}

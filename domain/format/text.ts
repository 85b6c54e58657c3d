function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0];
}

/** Returns the first code point of the first and last word, in upper case. */
export function getInitials(displayName: string): string {
  const [firstWord, ...otherWords] = splitWords(displayName);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Examples: `1 boater`, `1,200 points`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Example: `Dana, Lee and Maya`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Replaces each space with a no-break space, so that a figure stays on the line of its unit. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

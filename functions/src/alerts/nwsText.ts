import { truncate } from 'es-toolkit/compat';

const SUMMARY_MAX_LENGTH = 160;

/** A product identifier such as `SMWMTR` on a line of its own. */
const PRODUCT_CODE = /^[A-Z0-9]{6}\n/;
/** A section label such as `* WHAT...`, `HAZARD...` or `.TONIGHT...`. */
const SECTION_LABEL = /^(?:\* |\.)?([A-Z])([A-Z ]+)\.\.\./gm;
/** In order of preference. The last matches the first period of a coastal waters forecast. */
const SUMMARY_PATTERNS = [
  /^(?:What|Hazard): (.+)$/m,
  /^((?:Today|Tonight|This \w+|Rest of \w+): .+)$/m,
];

/** Converts hard-wrapped NWS text into paragraphs, with section labels such as `What:`. */
export function formatNwsText(text: string): string {
  return text
    .replace(PRODUCT_CODE, '')
    .replace(SECTION_LABEL, (_label, initial, rest) => `\n\n${initial}${rest.toLowerCase()}: `)
    .split(/\n{2,}/)
    .map(paragraph => paragraph.replace(/^\* /, '').replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '')
    .join('\n\n');
}

/** Returns the section of formatted `description` that names the hazard, or else its start. */
export function summarizeDescription(description: string): string {
  const section = SUMMARY_PATTERNS.map(pattern => pattern.exec(description)?.[1]).find(Boolean);
  const summary = section ?? description.replaceAll('\n\n', ' ');
  return truncate(summary, { length: SUMMARY_MAX_LENGTH, separator: ' ', omission: '…' });
}

import { capitalize } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

const SUMMARY_MAX_LENGTH = 160;

/** A product identifier such as `SMWMTR` on a line of its own. */
const PRODUCT_CODE = /^[A-Z0-9]{6}\n/;
/** A section label such as `* WHAT...`, `HAZARD...` or `.TONIGHT...`. */
const SECTION_LABEL = /^(?:\* |\.)?([A-Z])([A-Z ]+)\.\.\./gm;
const HAZARD_SECTION = /^(?:What|Hazard): (.+)$/m;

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

/** Returns the hazard section of formatted `description`, else `headline`, else its start. */
export function summarizeDescription(description: string, headline?: string): string {
  // A headline is in upper case, and joins several hazards with ellipses.
  const headlineText = headline?.split('... ...').map(capitalize).join('. ');
  const summary =
    HAZARD_SECTION.exec(description)?.[1] ?? headlineText ?? description.replaceAll('\n\n', ' ');
  return truncate(summary, { length: SUMMARY_MAX_LENGTH, separator: ' ', omission: '…' });
}

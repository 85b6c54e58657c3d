import { parseArgs } from 'node:util';

import { compact, uniq } from 'es-toolkit';

const USAGE = 'Usage: npm run charts:build -- [--state CA NY ... | --bay]';

/** Returns the state codes after `--state`, none for `--bay`, and null for no arguments. */
export function parseStates(args: string[]): string[] | null {
  if (args.length === 0) {
    return null;
  }
  const { values, positionals } = parseArgs({
    args,
    options: { state: { type: 'string', multiple: true }, bay: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.bay && args.length === 1) {
    return [];
  }
  if (values.bay || !values.state) {
    throw new Error(USAGE);
  }
  const text = [...values.state, ...positionals].join(' ');
  const states = compact(text.toUpperCase().split(/[\s,]+/));
  if (states.length === 0 || !states.every(state => /^[A-Z]{2}$/.test(state))) {
    throw new Error(`--state takes two-letter state codes, received "${text}"`);
  }
  return uniq(states).sort();
}

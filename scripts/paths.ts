import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Git-ignored build output. */
export const GENERATED_DIRECTORY = path.join(ROOT_DIRECTORY, 'generated');

/** Source charts (`enc/`), recorded feeds (`weather/`) and recorded tracks (`tracks/`). */
export const MARINE_DATA_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.MARINE_DATA_DIRECTORY ?? '../shared/data',
);

import path from 'node:path';

/** The build copies `generated/{charts,gazetteer,viewer}` here, beside the bundle. */
export const ASSETS_DIRECTORY = path.join(__dirname, 'assets');

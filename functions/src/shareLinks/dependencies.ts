import { ASSETS_DIRECTORY } from '../core/assets';
import type { ServerContext } from '../core/context';
import { getFunctionsBaseUrl } from '../core/settings';

export interface ShareLinksDependencies {
  getFunctionsBaseUrl: () => string;
  /** Holds `viewer/` and, when a chart was built, `charts/`. */
  assetsDirectory: string;
}

export type ShareLinksContext = ServerContext & ShareLinksDependencies;

export function createShareLinksDependencies(): ShareLinksDependencies {
  return { getFunctionsBaseUrl, assetsDirectory: ASSETS_DIRECTORY };
}

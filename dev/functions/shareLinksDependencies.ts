import type { ShareLinksDependencies } from '../../functions/src/shareLinks/dependencies';

export function createDevShareLinksDependencies(): ShareLinksDependencies {
  return {};
}

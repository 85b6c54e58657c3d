export interface ShareLinksDependencies {}

export function createShareLinksDependencies(): ShareLinksDependencies {
  return {};
}

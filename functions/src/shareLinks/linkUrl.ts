import type { ShareLinksDependencies } from './dependencies';

export const VIEWER_FUNCTION_NAME = 'trip';

/** A token can end in `-` or `_`, which a messaging app may take for punctuation, so it is not last. */
export function buildLinkUrl(
  { getFunctionsBaseUrl }: ShareLinksDependencies,
  token: string,
): string {
  return `${getFunctionsBaseUrl()}/${VIEWER_FUNCTION_NAME}/${encodeURIComponent(token)}/live`;
}

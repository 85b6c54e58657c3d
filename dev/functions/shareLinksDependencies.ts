import {
  createShareLinksDependencies,
  type ShareLinksDependencies,
} from '../../functions/src/shareLinks/dependencies';
import { FUNCTIONS_BASE_URL } from '../emulators';

export function createDevShareLinksDependencies(): ShareLinksDependencies {
  return { ...createShareLinksDependencies(), getFunctionsBaseUrl: () => FUNCTIONS_BASE_URL };
}

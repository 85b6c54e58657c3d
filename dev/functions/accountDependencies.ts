import type { AccountDependencies } from '../../functions/src/account/dependencies';

export function createDevAccountDependencies(): AccountDependencies {
  return {};
}

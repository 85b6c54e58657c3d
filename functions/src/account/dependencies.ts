export interface AccountDependencies {}

export function createAccountDependencies(): AccountDependencies {
  return {};
}

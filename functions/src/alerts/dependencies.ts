export interface AlertsDependencies {}

export function createAlertsDependencies(): AlertsDependencies {
  return {};
}

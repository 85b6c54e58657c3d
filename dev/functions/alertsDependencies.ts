import type { AlertsDependencies } from '../../functions/src/alerts/dependencies';

export function createDevAlertsDependencies(): AlertsDependencies {
  return {};
}

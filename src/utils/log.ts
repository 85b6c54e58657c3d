/** Writes a handled failure to the device log. `message` must not contain a position or a name. */
export function logWarning(message: string, error?: unknown): void {
  console.warn(message, error ?? '');
}

/** Returns one line. `fetch` puts the reason in `cause`, and GDAL rejects with plain objects. */
export function describeError(error: unknown): string {
  const { message, cause } = Object([error].flat()[0]);
  if (cause !== undefined) {
    return describeError(cause);
  }
  return String(message || error).split('\n')[0];
}

/** Call it while handling a request: the Firebase CLI loads the module without these variables. */
export function requireSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`Environment variable ${name} is not set. See functions/.env.example.`);
  }
  return value;
}

/** The URL under which each HTTP function is served by its name. */
export function getFunctionsBaseUrl(): string {
  return `https://us-central1-${requireSetting('GCLOUD_PROJECT')}.cloudfunctions.net`;
}

import type { NetworkMode } from './phoneSettings';

/**
 * Applies a network mode to this tab's requests to the emulators, which all use `fetch`. Requests
 * to the page's own origin stand for files bundled in the app. Returns the setter of the mode.
 */
export function installNetworkGate(): (mode: NetworkMode) => void {
  const browserFetch = window.fetch;
  let currentMode: NetworkMode = 'online';
  let connection = new AbortController();

  window.fetch = (input, options) => {
    const request = new Request(input, options);
    if (new URL(request.url).origin === window.location.origin) {
      return browserFetch(request);
    }
    const signal = AbortSignal.any([request.signal, connection.signal]);
    switch (currentMode) {
      case 'online':
        return browserFetch(request, { signal });
      case 'offline':
        return Promise.reject(new TypeError('Network mode is offline'));
      case 'timeout':
        return new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(signal.reason)),
        );
    }
  };

  return mode => {
    if (mode !== currentMode) {
      currentMode = mode;
      connection.abort(new TypeError(`Network mode changed to ${mode}`));
      connection = new AbortController();
    }
  };
}

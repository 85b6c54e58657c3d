import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

import { noop } from 'es-toolkit';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../../dev/emulators';

/** `offline` resets connections, like airplane mode. `timeout` discards their data silently. */
export type LinkMode = 'online' | 'offline' | 'timeout';

export interface LoopbackProxy {
  /** Pass these to `createEmulatorClient`. */
  ports: typeof EMULATOR_PORTS;
  setMode(mode: LinkMode): void;
  /** Returns the TCP payload bytes forwarded so far, in both directions. */
  getByteCount(): number;
  close(): void;
}

/** Starts one phone's link to the local emulators, which adds `roundTripMs` to each exchange. */
export async function startLoopbackProxy({ roundTripMs = 0 } = {}): Promise<LoopbackProxy> {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  let currentMode: LinkMode = 'online';
  let byteCount = 0;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay();
    // Every error is followed by `close`.
    source.on('error', noop);
    source.on('data', data =>
      setTimeout(() => {
        if (currentMode === 'online' && destination.writable) {
          byteCount += data.length;
          destination.write(data);
        }
      }, roundTripMs / 2),
    );
    source.on('close', () => {
      sockets.delete(source);
      if (currentMode === 'online') {
        setTimeout(() => destination.end(), roundTripMs / 2);
      }
    });
  }

  function destroySockets(): void {
    sockets.forEach(socket => socket.destroy());
  }

  async function openPort(emulatorPort: number): Promise<number> {
    const server = createServer(client => {
      if (currentMode === 'offline') {
        client.destroy();
        return;
      }
      const emulator = connect(emulatorPort, EMULATOR_HOST);
      forwardData(client, emulator);
      forwardData(emulator, client);
    });
    servers.push(server);
    await once(server.listen(0, EMULATOR_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  return {
    ports: {
      auth: await openPort(EMULATOR_PORTS.auth),
      firestore: await openPort(EMULATOR_PORTS.firestore),
      functions: await openPort(EMULATOR_PORTS.functions),
    },
    setMode(mode) {
      // A connection that lost data cannot resume.
      if (mode === 'offline' || (currentMode === 'timeout' && mode === 'online')) {
        destroySockets();
      }
      currentMode = mode;
    },
    getByteCount: () => byteCount,
    close() {
      destroySockets();
      servers.forEach(server => server.close());
    },
  };
}

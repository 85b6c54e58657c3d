import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

import { delay, noop } from 'es-toolkit';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../../dev/emulators';
import { SECOND_MS } from '../../domain/time';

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

export interface LinkOptions {
  roundTripMs?: number;
  /** The bandwidth of each connection in each direction. */
  bytesPerSecond?: number;
}

/** Starts one phone's link to the local emulators. */
export async function startLoopbackProxy({
  roundTripMs = 0,
  bytesPerSecond = Infinity,
}: LinkOptions = {}): Promise<LoopbackProxy> {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  let currentMode: LinkMode = 'online';
  let byteCount = 0;

  function forwardData(source: Socket, destination: Socket): void {
    let lastTransmission = Promise.resolve();

    /** Calls `onArrival` when the earlier data and `dataLength` more bytes have crossed the link. */
    function transmitData(dataLength: number, onArrival: () => void): void {
      lastTransmission = lastTransmission.then(async () => {
        await delay((dataLength / bytesPerSecond) * SECOND_MS);
        setTimeout(onArrival, roundTripMs / 2);
      });
    }

    sockets.add(source);
    source.setNoDelay();
    // Every error is followed by `close`.
    source.on('error', noop);
    source.on('data', data =>
      transmitData(data.length, () => {
        if (currentMode === 'online' && destination.writable) {
          byteCount += data.length;
          destination.write(data);
        }
      }),
    );
    source.on('close', () => {
      sockets.delete(source);
      if (currentMode === 'online') {
        transmitData(0, () => destination.end());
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

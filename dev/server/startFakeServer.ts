import { createMemoryDatabase } from './memory/memoryDatabase.ts';
import { startServer, type RunningServer, type ServerOptions } from './startServer.ts';

/** Serves the real app on in-memory models, on an ephemeral loopback port. Jest can import this module. */
export function startFakeServer(options: ServerOptions = {}): Promise<RunningServer> {
  return startServer(createMemoryDatabase(), options);
}

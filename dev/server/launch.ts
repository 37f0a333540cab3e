import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { PortInUseError } from '@lapidex/backend/utils/httpServer';
import { TEST_LOGINS } from './shared/testLogins.ts';
import { DatabaseSetupError } from './postgresAdmin.ts';
import { startDevBackend } from './startDevBackend.ts';

const backendPort = Number(process.env.PORT || 3000);
const expoPort = process.env.EXPO_PORT || '8081';

/** Starts the dev backend and Expo, and stops the backend when Expo exits. */
async function launchDevServers(): Promise<void> {
  // A phone on the local network must reach the backend.
  const backend = await startDevBackend({ port: backendPort, host: '0.0.0.0' });
  console.log(`Backend: ${backend.url}`);
  console.log(`Preview: http://localhost:${expoPort}`);
  for (const [tier, { email, password }] of Object.entries(TEST_LOGINS)) {
    console.log(`Test login (${tier}): ${email} / ${password}`);
  }

  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expoProcess = spawn(process.execPath, [expoCliPath, 'start', '--port', expoPort], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_BACKEND_PORT: String(backend.port),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expoProcess.kill(signal));
  const [exitCode] = await once(expoProcess, 'exit');
  await backend.close();
  process.exitCode = exitCode ?? 0;
}

try {
  await launchDevServers();
} catch (error) {
  if (!(error instanceof DatabaseSetupError || error instanceof PortInUseError)) throw error;
  console.error(error.message);
  process.exit(1);
}

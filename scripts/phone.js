// Runs the server for the local network, and Expo's bundler with its QR code for Expo Go.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { EXPO_ENVIRONMENT, ROOT } from './run.js';

const address = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
const { PORT = '3000', PUBLIC_URL = address && `http://${address}:${PORT}` } = process.env;
if (!PUBLIC_URL) {
  console.error('This computer is on no network. Join the phone’s Wi-Fi, or set PUBLIC_URL.');
  process.exit(1);
}
console.log(
  `The phone will use ${PUBLIC_URL}. If that is not this computer’s Wi-Fi address, set PUBLIC_URL.`,
);

const children = [
  spawn(process.execPath, ['bin/tryon-styling.js', 'serve'], {
    cwd: ROOT,
    env: { HOST: '0.0.0.0', LOCAL_BILLING: 'on', ...process.env, PORT, PUBLIC_URL },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', 'app', '--go', ...process.argv.slice(2)], {
    cwd: ROOT,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: PUBLIC_URL },
    stdio: 'inherit',
  }),
];

const stopBoth = () => children.forEach((child) => child.kill());
process.once('SIGINT', stopBoth).once('SIGTERM', stopBoth);
for (const child of children) {
  child.once('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}

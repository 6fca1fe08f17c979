import { run, unlessDone } from './steps.js';

// Expo writes these into the bundle.
const settings = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

unlessDone(
  { stamp: 'app/dist/.built', inputs: ['app', 'contract/src', 'package-lock.json'], settings },
  () => {
    console.error('Building the web app. This takes about a minute, once.');
    run('npm exec --workspace app -- expo export --platform web --output-dir dist');
  },
);

import { run } from './run.js';

// Catches imports that only the web accepts. Hermes has no bytecode compiler for Arm hosts.
run(
  'npm exec --workspace app -- expo export --platform ios --platform android --no-bytecode --output-dir ../out/phone-bundles',
);

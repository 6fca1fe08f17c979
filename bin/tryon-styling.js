#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// The directory that the command runs in may hold another project's tsconfig.json.
register({ tsconfig: false });
await import('../server/src/main.ts');

import { register } from 'tsx/esm/api';

// The directory that the server runs in may hold another project's tsconfig.json.
register({ tsconfig: false });
await import('./child.ts');

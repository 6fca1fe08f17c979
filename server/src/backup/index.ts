import type { Feature } from '../platform/feature.ts';
import { restoreBackup } from './restore.ts';
import { writeBackup } from './write.ts';

export const backup: Feature = {
  commands: [
    {
      usage: 'backup <folder>',
      description: 'copy the database and all pictures into a new folder',
      run: writeBackup,
    },
    {
      usage: 'restore <folder>',
      description: 'fill an empty database and store, of either kind, from a backup',
      run: restoreBackup,
    },
  ],
};

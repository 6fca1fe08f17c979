import type { Pattern } from '#contract';

export const hasMainColor = (pattern: Pattern): boolean => pattern === 'plain' || pattern === 'graphic';

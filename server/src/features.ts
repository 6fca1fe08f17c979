import { accounts } from './accounts/index.ts';
import { backup } from './backup/index.ts';
import { billing } from './billing/index.ts';
import { buddies } from './buddies/index.ts';
import { closet } from './closet/index.ts';
import { credits } from './credits/index.ts';
import { garments } from './garments/index.ts';
import { media } from './media/index.ts';
import { moderation } from './moderation/index.ts';
import { oauth } from './oauth/index.ts';
import type { Feature } from './platform/feature.ts';
import { upkeep } from './platform/upkeep.ts';
import { rooms } from './rooms/index.ts';
import { setCard } from './setCard/index.ts';
import { stylist } from './stylist/index.ts';
import { tryOn } from './tryOn/index.ts';

export const FEATURES: Feature[] = [
  accounts,
  oauth,
  media,
  credits,
  billing,
  garments,
  tryOn,
  closet,
  stylist,
  setCard,
  buddies,
  moderation,
  rooms,
  upkeep,
  backup,
];

/** The first part of each shared query key. Features extend these, and invalidate each other by them. */
export const queryRoots = {
  me: ['me'],
  items: ['items'],
  outfits: ['outfits'],
  tryOns: ['tryOns'],
  shareLinks: ['tryOns', 'links'],
  setCard: ['setCard'],
  rooms: ['rooms'],
  ledger: ['ledger'],
} as const;

import { STYLIST_OUTFITS, type Category, type Occasion } from '#contract';
import type { WardrobePiece } from '../closet/wardrobe.ts';
import { GOES_WELL, harmony } from './harmony.ts';
import { SUITS, suitability, WILL_DO } from './suitability.ts';

/** A top and a bottom, or a dress, come first. */
export type Look = WardrobePiece[];

type Brief = {
  occasion: Occasion;
  /** The item ids of earlier suggestions, newest first. */
  recent: string[][];
  random: () => number;
};

/** `appeal` is suitability, less for having been shown lately, with a little chance mixed in. */
type Candidate = { piece: WardrobePiece; suitability: number; appeal: number };
type Draft = { pieces: Look; score: number };

/** Only this many are combined, so the work does not grow with the closet. */
const SHORTLIST = 8;
const EXTRAS_PER_BASE = 3;

const CHANCE = 0.12;
const HARMONY_WEIGHT = 0.7;
const EXTRA_WEIGHT = 0.35;
const SHOWN_PIECE_PENALTY = 0.2;
const SHOWN_BASE_PENALTY = 0.3;
const SHOWN_LOOK_PENALTY = 0.6;
/** How much of a penalty is left after each further suggestion. */
const MEMORY = 0.85;

const best = <Entry>(entries: Entry[], count: number, score: (entry: Entry) => number): Entry[] =>
  entries.toSorted((a, b) => score(b) - score(a)).slice(0, count);

/** 1 when the newest suggestion held all these pieces, fading to 0 for older ones. */
function familiarity(pieces: Look, shown: string[][]): number {
  const age = shown.findIndex((itemIds) => pieces.every(({ itemId }) => itemIds.includes(itemId)));
  return age < 0 ? 0 : MEMORY ** age;
}

function bases(shortlist: (category: Category) => Candidate[], shown: string[][]): Draft[] {
  const bottoms = shortlist('bottoms');
  const separates = shortlist('tops').flatMap((top) =>
    bottoms.map((bottom) => ({
      pieces: [top.piece, bottom.piece],
      // An outfit is as right as its weaker half.
      score:
        (top.appeal + bottom.appeal + Math.min(top.appeal, bottom.appeal)) / 3 +
        HARMONY_WEIGHT * (harmony(top.piece, bottom.piece).score - 1),
    })),
  );
  const dresses = shortlist('dresses').map(({ piece, appeal }) => ({
    pieces: [piece],
    score: appeal - CHANCE,
  }));
  const drafts = [...separates, ...dresses].map(({ pieces, score }) => ({
    pieces,
    score: score - SHOWN_BASE_PENALTY * familiarity(pieces, shown),
  }));
  return best(drafts, SHORTLIST, ({ score }) => score);
}

const worstHarmony = (pieces: Look, extra: WardrobePiece): number =>
  Math.min(...pieces.map((piece) => harmony(piece, extra).score));

/** The draft with each of the best extras. */
function extended({ pieces, score }: Draft, extras: Candidate[]): Draft[] {
  const drafts = extras.map(({ piece, appeal }) => ({
    pieces: [...pieces, piece],
    score: score + EXTRA_WEIGHT * (appeal + worstHarmony(pieces, piece) - SUITS - GOES_WELL),
  }));
  return best(drafts, EXTRAS_PER_BASE, (draft) => draft.score);
}

function withShoes(draft: Draft, shoes: Candidate[]): Draft[] {
  const passable = shoes.filter(
    (pair) => pair.suitability >= WILL_DO && worstHarmony(draft.pieces, pair.piece) > 0,
  );
  return passable.length > 0 ? extended(draft, passable) : [draft];
}

/** The draft as it is, and with each extra that suits both it and the occasion. */
function withOptional(draft: Draft, extras: Candidate[]): Draft[] {
  const fitting = extras.filter(
    (extra) => extra.suitability >= SUITS && worstHarmony(draft.pieces, extra.piece) >= GOES_WELL,
  );
  return [draft, ...extended(draft, fitting)];
}

/** Another accessory alone does not make another outfit. */
function isSameLook(pieces: Look, other: Look): boolean {
  const clothes = other.filter(({ category }) => category !== 'accessories');
  return clothes.length === pieces.length && pieces.every((piece) => clothes.includes(piece));
}

function nextLook(candidates: Candidate[], chosen: Look[], recent: string[][]): Look | undefined {
  const shown = [...chosen.map((look) => look.map(({ itemId }) => itemId)).reverse(), ...recent];
  const shortlist = (category: Category) => {
    const weighed = candidates
      .filter(({ piece }) => piece.category === category)
      .map((entry) => ({
        ...entry,
        appeal: entry.appeal - SHOWN_PIECE_PENALTY * familiarity([entry.piece], shown),
      }));
    return best(weighed, SHORTLIST, ({ appeal }) => appeal);
  };
  const [shoes, outerwear] = [shortlist('shoes'), shortlist('outerwear')];
  const drafts = bases(shortlist, shown)
    .flatMap((draft) => withShoes(draft, shoes))
    .flatMap((draft) => withOptional(draft, outerwear))
    .filter(({ pieces }) => !chosen.some((look) => isSameLook(pieces, look)))
    .map(({ pieces, score }) => ({ pieces, score: score - SHOWN_LOOK_PENALTY * familiarity(pieces, shown) }));
  const winner = best(drafts, 1, ({ score }) => score).at(0);
  return winner && best(withOptional(winner, shortlist('accessories')), 1, ({ score }) => score)[0].pieces;
}

/** Up to three different outfits, best first; fewer only when the wardrobe allows no more. */
export function composeLooks(wardrobe: WardrobePiece[], { occasion, recent, random }: Brief): Look[] {
  const candidates = wardrobe.map((piece) => {
    const suits = suitability(piece, occasion);
    return { piece, suitability: suits, appeal: suits + CHANCE * random() };
  });
  const chosen: Look[] = [];
  while (chosen.length < STYLIST_OUTFITS) {
    const look = nextLook(candidates, chosen, recent);
    if (!look) break;
    chosen.push(look);
  }
  return chosen;
}

import { REACTION_KINDS, type RoomSnapshot } from '#contract';

/** The votes on one canvas object, as one member sees them. */
export function votesOn(
  content: Pick<RoomSnapshot, 'reactions' | 'ratings'>,
  objectId: string,
  viewerId: string,
) {
  const reactions = content.reactions.filter(({ canvasObjectId }) => canvasObjectId === objectId);
  const ratings = content.ratings.filter(({ canvasObjectId }) => canvasObjectId === objectId);
  const starSum = ratings.reduce((sum, { stars }) => sum + stars, 0);

  return {
    tallies: REACTION_KINDS.map((kind) => {
      const voters = reactions.filter((reaction) => reaction.kind === kind);
      return { kind, total: voters.length, isMine: voters.some(({ userId }) => userId === viewerId) };
    }),
    ratingCount: ratings.length,
    average: ratings.length > 0 ? starSum / ratings.length : null,
    myStars: ratings.find(({ userId }) => userId === viewerId)?.stars ?? 0,
  };
}

export type Votes = ReturnType<typeof votesOn>;

export const formatAverage = (average: number, language: string): string =>
  average.toLocaleString(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

import type { BrandTally, Page, PageQuery, RelatedMember, SetCard } from '#contract';
import { countRelated, listRelated } from '../buddies/lists.ts';
import { relationWith } from '../buddies/relations.ts';
import { brandTallies, closetStats } from '../closet/stats.ts';
import { describePictures } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import { cardOwner } from './access.ts';
import { latestGallery } from './posts.ts';

/** The stats are counted on each visit, so nothing has to keep them up to date. */
export async function getCard(ctx: Context, viewerId: string, handle: string): Promise<SetCard> {
  const user = await cardOwner(ctx, viewerId, handle);
  const [{ outfits, brands, colors }, buddies, relation, gallery, portraits] = await Promise.all([
    closetStats(ctx, user.id),
    countRelated(ctx, user.id, 'buddies'),
    relationWith(ctx, viewerId, user.id),
    latestGallery(ctx, user.id),
    describePictures(
      ctx,
      [user.coverUrl, user.avatarUrl].flatMap((url) => url ?? []),
    ),
  ]);
  return {
    user,
    stats: { outfits, buddies, brands },
    relation,
    palette: colors,
    coverThumbhash: portraits.get(user.coverUrl ?? '')?.thumbhash ?? null,
    showsTryOn: [...portraits.values()].some(({ edited }) => edited),
    latestGallery: gallery,
  };
}

export async function listBrands(ctx: Context, viewerId: string, handle: string): Promise<Page<BrandTally>> {
  const owner = await cardOwner(ctx, viewerId, handle);
  return { items: await brandTallies(ctx, owner.id), nextCursor: null };
}

export async function listBuddies(
  ctx: Context,
  viewerId: string,
  handle: string,
  query: PageQuery,
): Promise<Page<RelatedMember>> {
  const owner = await cardOwner(ctx, viewerId, handle);
  return listRelated(ctx, viewerId, { memberId: owner.id, relation: 'buddies' }, query);
}

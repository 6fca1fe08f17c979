import { loadCreaseAtlas } from '../creases/atlas.ts';
import { NO_STAGES, union, withLabels, without, type Pixels } from '../image/index.ts';
import type { Models } from '../models/index.ts';
import { checkPhoto, measured, type CheckedPhoto } from './figure.ts';
import { findFolds } from './folds.ts';
import { CLOTHES } from './labels.ts';
import { measureLight } from './light.ts';
import { readLightField } from './lightField.ts';
import { measureFootwear } from './measure/footwear.ts';
import { asPhotographed } from './measure/hand.ts';
import { barePicture } from './pictures.ts';
import { cutForeground } from './scene/foreground.ts';
import { giveUpCoveredHands } from './scene/hiddenHands.ts';
import { clearThroat, headMask } from './scene/head.ts';
import { splitOutfit } from './scene/outfit.ts';
import { paintPlate } from './scene/plate.ts';
import { findScraps, hemShadow } from './scene/scraps.ts';
import { partSeparates } from './scene/separates.ts';
import { settleThings } from './scene/things.ts';
import { measureComplexion } from './skin/complexion.ts';
import { loadDonors } from './skin/donors.ts';
import { openFingerGaps } from './skin/fingerGaps.ts';
import { bareArms, bareLegs } from './skin/limbs.ts';
import { standInShoes } from './skin/standIns.ts';
import { bareTrunk } from './skin/trunk.ts';
import { studyOf } from './study.ts';
import { Label, type Body, type Figure } from './types.ts';
import { maskPatch, opaqueIn, wholeView } from './view.ts';

export { checkPhoto, findFigure, type CheckedPhoto } from './figure.ts';

/** Everything about the person that a try-on needs. The labels are changed on the way, so `checked` serves once. */
export async function modelBody(checked: CheckedPhoto, stages = NO_STAGES): Promise<Body> {
  const { photo, labels, skeleton } = checked;
  const body = await undress(checked, await measured(photo, labels, skeleton, stages));
  await stages('body-uncovered', () => barePicture(body));
  return body;
}

/** Rejects with a `Refusal` when the photo will not do. */
export const analyseBody = async (
  models: Models,
  photo: Pixels,
  { partial = false } = {},
  stages = NO_STAGES,
): Promise<Body> => modelBody(await checkPhoto(models, photo, partial, stages), stages);

async function undress({ photo, findSuspect, daylight }: CheckedPhoto, figure: Figure): Promise<Body> {
  const suspect = findSuspect();
  partSeparates(wholeView(photo, figure), figure);
  clearThroat(figure);
  giveUpCoveredHands(figure);
  openFingerGaps(photo, figure);
  const { view, unclaimed, bags } = settleThings(photo, figure, suspect);
  const head = headMask(view, figure);
  const foreground = cutForeground(photo, figure, view, head, bags);
  const shed = without(withLabels(view.labels, ...CLOTHES, Label.bag), bags.kept);
  const scraps = union(findScraps(view, figure, shed, unclaimed, bags), hemShadow(view, figure));
  const light = measureLight(photo, figure, daylight);
  const study = await studyOf(view);
  const skin = {
    photo,
    figure,
    light,
    complexion: measureComplexion(view, head),
    donors: await loadDonors(),
  };
  const { arms, pocketed } = bareArms(skin);
  return {
    ...figure,
    pixels: photo.data,
    light,
    lightField: readLightField(study, view.box),
    folds: findFolds(study, view.box),
    plate: paintPlate(photo, figure, maskPatch(view, union(scraps, bags.shreds))),
    bare: { trunk: bareTrunk(skin, arms), arms, pocketed, legs: bareLegs(skin) },
    outfit: splitOutfit(
      view,
      asPhotographed(figure),
      { head: opaqueIn(view, foreground.head), shed, scraps, shreds: bags.shreds },
      await loadCreaseAtlas(),
    ),
    foreground,
    footwear: measureFootwear(photo, figure, (color) => standInShoes(skin, color)),
  };
}

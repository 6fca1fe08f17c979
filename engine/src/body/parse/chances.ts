import { argMax, sum, type Box } from '../../geometry/index.ts';
import { fromPixels, toPixels, type Pixels, type Plane } from '../../image/index.ts';
import { inputSize, type Features } from '../../models/backbone.ts';
import type { Models } from '../../models/index.ts';
import { Label } from '../types.ts';

/** For each class of the parser, in the order of `Label`, its chance over a box of the photo. */
export type Chances = Plane[];

const TOKEN_COUNT = 800;

/** With the backbone's features, from which they were read. */
export async function classChances(
  models: Models,
  photo: Pixels,
  box: Box,
): Promise<{ chances: Chances } & Omit<Features, 'rgb'>> {
  const size = inputSize(box.width, box.height, TOKEN_COUNT);
  const input = await toPixels(
    fromPixels(photo).extract(box).resize(size.width, size.height, { fit: 'fill' }),
  );
  const { summary, tokens, rgb } = await models.features(input);
  const parser = await models.network('parser.onnx');
  const { data, dims } = (await parser({ tokens, rgb })).logits;
  const [, classes, height, width] = dims;
  const planes = Array.from({ length: classes }, (_, label) => {
    return { width, height, data: data.subarray(label * width * height, (label + 1) * width * height) };
  });
  return { chances: settleOutfit(softmax(planes)), tokens, summary };
}

function softmax(planes: Plane[]): Chances {
  const totals = new Float32Array(planes[0].data.length);
  for (const { data } of planes)
    for (let cell = 0; cell < data.length; cell++) totals[cell] += data[cell] = Math.exp(data[cell]);
  for (const { data } of planes) for (let cell = 0; cell < data.length; cell++) data[cell] /= totals[cell];
  return planes;
}

/** Someone wears a dress or separates, not patches of both: the less likely reading gives its share to the other. */
function settleOutfit(chances: Chances): Chances {
  const total = (label: number) => sum(chances[label].data);
  const wearsDress = total(Label.dress) > total(Label.top) + total(Label.skirt);
  const losers = wearsDress ? [Label.top, Label.skirt] : [Label.dress];
  const heirs = wearsDress ? [Label.dress] : [Label.top, Label.skirt, Label.legwear, Label.outer];
  for (const { data } of losers.map((label) => chances[label])) {
    for (let cell = 0; cell < data.length; cell++) {
      if (data[cell] < 0.01) continue;
      chances[heirs[argMax(heirs.map((label) => chances[label].data[cell]))]].data[cell] += data[cell];
      data[cell] = 0;
    }
  }
  return chances;
}

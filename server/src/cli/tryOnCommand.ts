import { InvalidArgumentError, Option, type Command } from 'commander';
import { FIT_STEPS, fitSchema, GARMENT_TYPES, TAKES, type GarmentType, type Take } from '#contract';
import type { GarmentHints } from '#engine';
import type { Config } from '../platform/config.ts';
import { tryOnFiles, type GarmentFile } from './tryOnFiles.ts';

export const TRY_ON_COMMAND = 'try-on';

type Options = {
  person: string;
  out: string;
  stages?: string;
  ease?: number;
  length?: number;
  tucked?: boolean;
  open?: boolean;
  closed?: boolean;
};

function parseFitStep(text: string): number {
  const step = fitSchema.shape.ease.safeParse(Number(text));
  if (!step.success) throw new InvalidArgumentError(`Use a whole number from -${FIT_STEPS} to ${FIT_STEPS}.`);
  return step.data;
}

/** `--take` and `--type` belong to the `--garment` before them; ahead of the first, to all. */
function collectGarments(command: Command): GarmentFile[] {
  const garments: GarmentFile[] = [];
  const forAll: GarmentHints = {};
  const currentHints = () => garments.at(-1)?.hints ?? forAll;
  command.on('option:garment', (path: string) => garments.push({ path, hints: { ...forAll } }));
  command.on('option:take', (take: Take) => (currentHints().take = take));
  command.on('option:type', (type: GarmentType) => (currentHints().type = type));
  return garments;
}

export function addTryOnCommand(program: Command, config: () => Config): void {
  const command = program
    .command(TRY_ON_COMMAND)
    .description('dress the person in a photo, with no server or account')
    .requiredOption('--person <file>', 'one person facing the camera, in full or from the hips up')
    .requiredOption('--garment <file>', 'a garment, alone or worn by someone; repeat it for an outfit')
    .requiredOption('--out <file>', 'the result, as .jpg or .png')
    .addOption(
      new Option('--take <part>', 'what to take when the last --garment shows a dressed person').choices(
        TAKES,
      ),
    )
    .addOption(
      new Option('--type <type>', 'what the last --garment is, if it is not recognised').choices(
        GARMENT_TYPES,
      ),
    )
    .option('--ease <steps>', `tighter (-${FIT_STEPS}) to looser (${FIT_STEPS})`, parseFitStep)
    .option('--length <steps>', `shorter (-${FIT_STEPS}) to longer (${FIT_STEPS})`, parseFitStep)
    .option('--tucked', 'tuck the top in')
    .option('--open', 'wear outerwear open')
    .addOption(new Option('--closed', 'wear outerwear closed').conflicts('open'))
    .option('--stages <folder>', 'also write a picture of each stage of the engine');
  const garments = collectGarments(command);

  command.action(({ person, out, stages, ease, length, tucked, open, closed }: Options) => {
    const { MODELS_DIR, ENGINE_THREADS } = config();
    const fit = fitSchema.parse({ ease, length, tucked, open: closed ? false : open });
    return tryOnFiles(
      { person, garments, out, fit },
      { modelsDir: MODELS_DIR, threads: ENGINE_THREADS, stagesDir: stages },
    );
  });
}

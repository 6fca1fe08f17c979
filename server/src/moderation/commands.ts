import sharp from 'sharp';
import { idSchema } from '#contract';
import { membersById } from '../accounts/members.ts';
import { readPicture } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import type { Feature } from '../platform/feature.ts';
import { OperatorError } from '../platform/operatorError.ts';
import { findOpenReport, openReports, resolveReport, type Report } from './reports.ts';

const MOST_LISTED = 100;

// JSON escapes the first block of control characters. A terminal also obeys these, and those that turn text around.
const STILL_ACTIVE = /[\p{Control}\p{Bidi_Control}]/gu;

/** A member's text on one line, with nothing in it that a terminal would act on. */
const quote = (text: string) =>
  JSON.stringify(text).replace(STILL_ACTIVE, (character) => `\\u{${character.charCodeAt(0).toString(16)}}`);

async function listReports(ctx: Context): Promise<string> {
  const reports = await openReports(ctx, MOST_LISTED);
  if (reports.length === 0) return 'No open reports.';

  const members = await membersById(
    ctx,
    reports.flatMap(({ reporterId, authorId }) => [reporterId, authorId]),
  );
  const handle = (id: string) => `@${members.get(id)?.handle ?? '?'}`;
  const lines = reports.flatMap((report) => [
    `${report.id}  ${report.createdAt.toISOString()}  ${report.reason}`,
    `  ${report.target} by ${handle(report.authorId)}, reported by ${handle(report.reporterId)}`,
    ...(report.text ? [`  ${quote(report.text)}`] : []),
    ...(report.pictureUrl ? [`  picture: tryon-styling report-picture ${report.id} /path/to/file.jpg`] : []),
  ]);
  if (reports.length === MOST_LISTED) lines.push(`These are the oldest ${MOST_LISTED}.`);
  return lines.join('\n');
}

async function requireReport(ctx: Context, id: string): Promise<Report> {
  const report = idSchema.safeParse(id).success ? await findOpenReport(ctx, id) : undefined;
  if (!report) throw new OperatorError(`There is no open report ${quote(id)}.`);
  return report;
}

async function savePictureOf(ctx: Context, id: string, file: string): Promise<string> {
  const { pictureUrl } = await requireReport(ctx, id);
  if (!pictureUrl) throw new OperatorError('This report has no picture.');
  await sharp(await readPicture(ctx, pictureUrl))
    .toFile(file)
    .catch((error: Error) => Promise.reject(new OperatorError(error.message)));
  return `Wrote ${file}.`;
}

async function resolve(ctx: Context, id: string, action: string): Promise<string> {
  if (action !== 'remove' && action !== 'dismiss')
    throw new OperatorError('The action is remove or dismiss.');
  const report = await requireReport(ctx, id);
  const settled = await resolveReport(ctx, report, action === 'remove' ? 'removed' : 'dismissed');
  return `${action === 'remove' ? 'Removed' : 'Kept'} the ${report.target}. Reports closed: ${settled}.`;
}

export const reportCommands: Feature['commands'] = [
  { usage: 'reports', description: 'list the open reports, oldest first', run: listReports },
  {
    usage: 'report-picture <id> <file>',
    description: 'write the picture of a reported post to a file',
    run: savePictureOf,
  },
  {
    usage: 'resolve-report <id> <action>',
    description: 'close a report: "remove" deletes what was reported, "dismiss" keeps it',
    run: resolve,
  },
];

import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import {
  COLOR_SWATCHES,
  FREE_TRY_ONS,
  invitePath,
  REFERRAL_CREDITS,
  sharedLookPath,
  wardrobeTexts,
  type Language,
  type Media,
  type TryOnPiece,
  type User,
} from '#contract';
import { createTranslator } from '../../platform/texts.ts';
import { SHARE_TEXTS } from './texts.ts';

// Eta escapes whatever a template writes with `<%=`.
const templates = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), cache: true });
const translate = createTranslator((language) => SHARE_TEXTS[language]);

export const sharedPicturePath = (token: string): string => `${sharedLookPath(token)}/look.jpg`;

type Look = {
  language: Language;
  origin: string;
  token: string;
  owner: User;
  picture: Media;
  pieces: TryOnPiece[];
};

export function lookPage({ language, origin, token, owner, picture, pieces }: Look): string {
  const names = wardrobeTexts(language);
  return templates.render('look', {
    language,
    title: translate(language, 'title', { name: owner.displayName }),
    pitch: translate(language, 'pitch'),
    label: translate(language, 'label'),
    action: translate(language, 'action'),
    bonus: translate(language, 'bonus', { tryOns: FREE_TRY_ONS, credits: REFERRAL_CREDITS }),
    handle: owner.handle,
    origin,
    pagePath: sharedLookPath(token),
    picturePath: sharedPicturePath(token),
    invitePath: invitePath(owner.referralCode),
    width: picture.width,
    height: picture.height,
    pieces: pieces
      .filter(({ skipped }) => !skipped)
      .map(({ type, color }) => ({
        name: names.type[type],
        color: names.color[color],
        swatch: COLOR_SWATCHES[color],
      })),
  });
}

export const gonePage = (language: Language): string =>
  templates.render('gone', {
    language,
    title: translate(language, 'gone'),
    pitch: translate(language, 'pitch'),
    action: translate(language, 'action'),
  });

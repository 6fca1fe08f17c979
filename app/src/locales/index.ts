import { errorTexts, wardrobeTexts, type Language } from '#contract';
import { account } from './account';
import { closet } from './closet';
import { common } from './common';
import { rooms } from './rooms';
import { setCard } from './setCard';
import { tryOn } from './tryOn';

const namespaces = { common, tryOn, closet, setCard, rooms, account };

export type Resources = { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] } & {
  errors: ReturnType<typeof errorTexts>;
  wardrobe: ReturnType<typeof wardrobeTexts>;
};

export const resourcesFor = (language: Language) => ({
  ...Object.fromEntries(Object.entries(namespaces).map(([name, texts]) => [name, texts[language]])),
  errors: errorTexts(language),
  wardrobe: wardrobeTexts(language),
});

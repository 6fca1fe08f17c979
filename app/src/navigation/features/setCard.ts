import { unbuilt } from './unbuilt';

export const setCardTab = { screen: unbuilt('SetCard'), linking: 'setcard' };

/** The number on the tab. */
export const useSetCardBadge = (): number => 0;

export const setCardScreens = {
  MemberCard: { screen: unbuilt<{ handle: string }>('Member'), linking: 'u/:handle' },
  ComposePost: {
    screen: unbuilt<{ gallery: 'tryon' | 'outfits'; refId: string }>('Post'),
    linking: 'compose',
  },
};

import { unbuilt } from './unbuilt';

export const closetTab = { screen: unbuilt('Closet'), linking: 'closet' };
export const stylistTab = { screen: unbuilt('Stylist'), linking: 'stylist' };

export const closetScreens = {
  ItemForm: {
    screen: unbuilt<{ itemId?: string; url?: string; take?: string }>('Item'),
    linking: 'closet/edit',
  },
  OutfitBuilder: { screen: unbuilt<{ outfitId?: string } | undefined>('Outfit'), linking: 'outfits/build' },
};

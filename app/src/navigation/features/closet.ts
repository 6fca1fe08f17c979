import { ClosetScreen } from '../../screens/ClosetScreen';
import { GapsScreen } from '../../screens/GapsScreen';
import { ItemScreen } from '../../screens/ItemScreen';
import { NewItemScreen } from '../../screens/NewItemScreen';
import { OutfitBuilderScreen } from '../../screens/OutfitBuilderScreen';
import { OutfitScreen } from '../../screens/OutfitScreen';
import { OutfitsScreen } from '../../screens/OutfitsScreen';
import { ShoppingCheckScreen } from '../../screens/ShoppingCheckScreen';
import { StylistScreen } from '../../screens/StylistScreen';

export const closetTab = { screen: ClosetScreen, linking: 'closet' };
export const stylistTab = { screen: StylistScreen, linking: 'stylist' };

export const closetScreens = {
  NewItem: { screen: NewItemScreen, linking: 'closet/add' },
  Item: { screen: ItemScreen, linking: 'closet/item/:id' },
  Gaps: { screen: GapsScreen, linking: 'closet/gaps' },
  ShoppingCheck: { screen: ShoppingCheckScreen, linking: 'closet/shopping-check' },
  Outfits: { screen: OutfitsScreen, linking: 'outfits' },
  OutfitBuilder: { screen: OutfitBuilderScreen, linking: 'outfits/build' },
  Outfit: { screen: OutfitScreen, linking: 'outfits/:id' },
};

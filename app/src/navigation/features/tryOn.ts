import { BodyPhotoScreen } from '../../screens/BodyPhotoScreen';
import { CompareLooksScreen } from '../../screens/CompareLooksScreen';
import { LookScreen } from '../../screens/LookScreen';
import { LooksScreen } from '../../screens/LooksScreen';
import { PickItemScreen } from '../../screens/PickItemScreen';
import { PickOutfitScreen } from '../../screens/PickOutfitScreen';
import { SharedLinksScreen } from '../../screens/SharedLinksScreen';
import { TryOnScreen } from '../../screens/TryOnScreen';

export const tryOnTab = { screen: TryOnScreen, linking: '' };

// A drag across these pictures must not swipe the screen away.
const options = { fullScreenGestureEnabled: false };

export const tryOnScreens = {
  BodyPhoto: { screen: BodyPhotoScreen, linking: 'body-photo' },
  PickItem: { screen: PickItemScreen, linking: 'try-on/item' },
  PickOutfit: { screen: PickOutfitScreen, linking: 'try-on/outfit' },
  Looks: { screen: LooksScreen, linking: 'looks' },
  Look: { screen: LookScreen, linking: 'looks/:id', options },
  CompareLooks: { screen: CompareLooksScreen, linking: 'compare/:first/:second', options },
  SharedLinks: { screen: SharedLinksScreen, linking: 'links' },
};

import { ActivityScreen } from '../../screens/ActivityScreen';
import { BlockedMembersScreen } from '../../screens/BlockedMembersScreen';
import { BrandsScreen } from '../../screens/BrandsScreen';
import { BuddiesScreen } from '../../screens/BuddiesScreen';
import { ComposePostScreen } from '../../screens/ComposePostScreen';
import { FramePictureScreen } from '../../screens/FramePictureScreen';
import { LikersScreen } from '../../screens/LikersScreen';
import { MemberBuddiesScreen } from '../../screens/MemberBuddiesScreen';
import { MemberCardScreen } from '../../screens/MemberCardScreen';
import { PickLookScreen } from '../../screens/PickLookScreen';
import { PostOutfitScreen } from '../../screens/PostOutfitScreen';
import { PostScreen } from '../../screens/PostScreen';
import { SetCardScreen } from '../../screens/SetCardScreen';

export { useNewsCount as useSetCardBadge } from '../../hooks/useActivity';

export const setCardTab = { screen: SetCardScreen, linking: 'setcard' };

export const setCardScreens = {
  MemberCard: { screen: MemberCardScreen, linking: 'u/:handle' },
  MemberBuddies: { screen: MemberBuddiesScreen, linking: 'u/:handle/buddies' },
  Brands: { screen: BrandsScreen, linking: 'u/:handle/brands' },
  FramePicture: { screen: FramePictureScreen, linking: 'frame/:slot' },
  PickLook: { screen: PickLookScreen, linking: 'pick-look/:purpose' },
  PostOutfit: { screen: PostOutfitScreen, linking: 'post-outfit' },
  ComposePost: { screen: ComposePostScreen, linking: 'compose/:gallery' },
  Post: { screen: PostScreen, linking: 'post/:id' },
  Likers: { screen: LikersScreen, linking: 'post/:id/likes' },
  Activity: { screen: ActivityScreen, linking: 'activity' },
  Buddies: { screen: BuddiesScreen, linking: 'buddies' },
  BlockedMembers: { screen: BlockedMembersScreen, linking: 'blocked' },
};

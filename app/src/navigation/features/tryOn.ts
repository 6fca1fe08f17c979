import type { GarmentSource } from '#contract';
import { unbuilt } from './unbuilt';

export const tryOnTab = {
  screen: unbuilt<{ garmentSource: GarmentSource; garmentRef: string } | undefined>('Try-On'),
  linking: '',
};

export const tryOnScreens = {
  BodyPhoto: { screen: unbuilt('Body photo'), linking: 'body-photo' },
  SharedLinks: { screen: unbuilt('Links'), linking: 'links' },
  Look: { screen: unbuilt<{ id: string }>('Look'), linking: 'looks/:id' },
};

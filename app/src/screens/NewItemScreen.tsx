import type { StaticScreenProps } from '@react-navigation/native';
import { NewItemFlow } from '../components/closet/NewItemFlow';
import type { LocalPhoto } from '../types/photo';

/** From a photo that was just picked. */
export function NewItemScreen({ route }: StaticScreenProps<LocalPhoto>) {
  return <NewItemFlow photo={route.params} />;
}

/** From a photo that a try-on has uploaded. */
export function UploadedItemScreen({ route: { params } }: StaticScreenProps<{ url: string; take?: string }>) {
  const take = params.take === 'top' || params.take === 'bottom' ? params.take : undefined;
  return <NewItemFlow uploadedUrl={params.url} firstTake={take} />;
}

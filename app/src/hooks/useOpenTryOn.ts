import { useNavigation } from '@react-navigation/native';
import type { GarmentSource } from '#contract';

/** Goes to the Try-On tab with a garment already chosen. */
export function useOpenTryOn() {
  const navigation = useNavigation();
  return (garmentSource: GarmentSource, garmentRef: string) =>
    navigation.navigate('Home', { screen: 'TryOn', params: { garmentSource, garmentRef } }, { pop: true });
}

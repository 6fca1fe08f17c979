import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

type Refetch = (options: { cancelRefetch: boolean }) => Promise<unknown>;

/** For what other members change. A fetch that is already under way is left to finish. */
export function useRefetchOnFocus(refetch: Refetch) {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}

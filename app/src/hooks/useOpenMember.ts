import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, because one card leads to the next and Back should retrace the way. */
export function useOpenMember() {
  const navigation = useNavigation();
  return ({ handle }: { handle: string }) => navigation.dispatch(StackActions.push('MemberCard', { handle }));
}

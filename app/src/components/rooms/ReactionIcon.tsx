import { Image } from 'react-native';
import type { ReactionKind } from '#contract';
import crown from '../../../assets/crown.png';
import { Icon } from '../common/Icon';

type Props = { kind: ReactionKind; size: number };

const ICONS = { love: 'favorite', fire: 'local-fire-department', wow: 'auto-awesome' } as const;

export function ReactionIcon({ kind, size }: Props) {
  // The icon font has no crown.
  if (kind === 'queen') return <Image source={crown} aria-hidden style={{ width: size, height: size }} />;
  return <Icon name={ICONS[kind]} size={size} />;
}

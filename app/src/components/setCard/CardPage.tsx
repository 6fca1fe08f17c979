import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardLayout } from '../../hooks/useCardLayout';
import { useSetCard } from '../../hooks/useSetCard';
import { colors, space } from '../../styles/theme';
import { QueryFallback } from '../common/QueryFallback';
import { Screen } from '../common/Screen';
import { CoverButton } from './CoverButton';
import { OwnCard } from './OwnCard';
import { VisitedCard } from './VisitedCard';

type Props = {
  handle: string;
  /** The first button on the cover, there from the start. */ leading: ComponentProps<typeof CoverButton>;
};

export function CardPage({ handle, leading }: Props) {
  const { card, query } = useSetCard(handle);
  const { coverHeight, statusBarHeight } = useCardLayout();
  const button = <CoverButton {...leading} />;
  const Card = card?.relation === 'self' ? OwnCard : VisitedCard;

  return (
    <Screen underStatusBar>
      {card ? (
        <Card key={card.user.id} card={card} onRefresh={query.refetch} leading={button} />
      ) : (
        <>
          <View style={[styles.blankCover, { height: coverHeight, paddingTop: statusBarHeight + space.sm }]}>
            {button}
          </View>
          <QueryFallback query={query} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  blankCover: { alignItems: 'flex-start', paddingHorizontal: space.lg, backgroundColor: colors.tile },
});

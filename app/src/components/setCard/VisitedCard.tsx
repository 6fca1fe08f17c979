import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Gallery, SetCard, Stats } from '#contract';
import { BuddyButton } from '../buddies/BuddyButton';
import { ReportSheet } from '../moderation/ReportSheet';
import { CardIdentity } from './CardIdentity';
import { CardView } from './CardView';
import { CoverButton } from './CoverButton';
import { EmptyGallery } from './EmptyGallery';

type Props = { card: SetCard; onRefresh: () => Promise<unknown>; leading: ReactNode };

export function VisitedCard({ card, onRefresh, leading }: Props) {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();
  const [gallery, setGallery] = useState<Gallery>(card.latestGallery ?? 'style');
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { user, relation } = card;

  function handleOpenStat(stat: keyof Stats) {
    // Of a member's outfits, a visitor sees those that were posted.
    if (stat === 'outfits') setGallery('outfits');
    else
      navigation.dispatch(
        StackActions.push(stat === 'buddies' ? 'MemberBuddies' : 'Brands', { handle: user.handle }),
      );
  }

  return (
    <>
      <CardView
        card={card}
        onRefresh={onRefresh}
        gallery={gallery}
        onSelectGallery={setGallery}
        bar={{
          leading,
          trailing: (
            <CoverButton icon="more-horiz" label={t('card.more')} onPress={() => setMenuOpen(true)} />
          ),
        }}
        identity={
          <CardIdentity
            card={card}
            actions={<BuddyButton spelledOut member={user} relation={relation} />}
            onOpenStat={handleOpenStat}
          />
        }
        empty={<EmptyGallery gallery={gallery} />}
      />
      <ReportSheet
        subject={isMenuOpen ? { author: user } : null}
        onClose={() => setMenuOpen(false)}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
}

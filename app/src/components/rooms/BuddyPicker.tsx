import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuddies } from '../../hooks/useBuddies';
import { MemberRow } from '../buddies/MemberRow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { QueryFallback } from '../common/QueryFallback';
import { Touchable } from '../common/Touchable';

type Props = { chosenIds: string[]; onChange: (ids: string[]) => void; hiddenIds?: string[] };

export function BuddyPicker({ chosenIds, onChange, hiddenIds = [] }: Props) {
  const { t } = useTranslation('rooms');
  const { items, query } = useBuddies();
  const buddies = items.filter(({ id }) => !hiddenIds.includes(id));

  if (!query.data) return <QueryFallback query={query} />;
  if (buddies.length === 0 && !query.hasNextPage) {
    return (
      <AppText variant="small" color="muted">
        {t('invite.noBuddies')}
      </AppText>
    );
  }

  return (
    <View>
      {buddies.map((buddy) => {
        const isChosen = chosenIds.includes(buddy.id);
        const toggled = isChosen ? chosenIds.filter((id) => id !== buddy.id) : [...chosenIds, buddy.id];
        return (
          <Touchable key={buddy.id} role="checkbox" aria-checked={isChosen} onPress={() => onChange(toggled)}>
            <MemberRow
              member={buddy}
              trailing={
                <Icon
                  name={isChosen ? 'check-circle' : 'radio-button-unchecked'}
                  color={isChosen ? 'ink' : 'muted'}
                />
              }
            />
          </Touchable>
        );
      })}
      {query.hasNextPage && (
        <Button
          small
          variant="plain"
          label={t('invite.moreBuddies')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

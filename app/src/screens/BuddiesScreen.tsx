import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { TEXT_LIMITS, type BuddyList } from '#contract';
import { InviteButton } from '../components/buddies/InviteButton';
import { OwnBuddies } from '../components/buddies/OwnBuddies';
import { SearchResults } from '../components/buddies/SearchResults';
import { BackHeader } from '../components/common/BackHeader';
import { Field } from '../components/common/Field';
import { IconButton } from '../components/common/IconButton';
import { Pill, PillRow } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { useNews } from '../hooks/useActivity';
import { space } from '../styles/theme';

const LISTS: BuddyList[] = ['buddies', 'received', 'sent'];
const TYPING_PAUSE_MS = 200;

export function BuddiesScreen({ route }: StaticScreenProps<{ list?: BuddyList } | undefined>) {
  const { t } = useTranslation('setCard');
  const { buddyRequests } = useNews();
  const [list, setList] = useState(LISTS.find((name) => name === route.params?.list) ?? 'buddies');
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);

  return (
    <Screen header={<BackHeader title={t('buddies.title')} />} footer={search ? undefined : <InviteButton />}>
      <View style={styles.search}>
        <Field
          hideLabel
          label={t('buddies.search')}
          placeholder={t('buddies.search')}
          icon="search"
          value={typed}
          onChangeText={setTyped}
          maxLength={TEXT_LIMITS.name}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            typed !== '' && (
              <IconButton icon="close" label={t('buddies.clearSearch')} onPress={() => setTyped('')} />
            )
          }
        />
      </View>
      {search ? (
        <SearchResults text={search} />
      ) : (
        <>
          <View role="tablist" style={styles.lists}>
            <PillRow scroll>
              {LISTS.map((name) => (
                <Pill
                  key={name}
                  role="tab"
                  label={t(`buddies.list.${name}`)}
                  count={name === 'received' && buddyRequests > 0 ? buddyRequests : undefined}
                  selected={name === list}
                  onPress={() => setList(name)}
                />
              ))}
            </PillRow>
          </View>
          <OwnBuddies key={list} list={list} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  lists: { paddingBottom: space.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Suggestion } from '#contract';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { useOpenTryOn } from '../../hooks/useOpenTryOn';
import { useOutfits, useSaveOutfit } from '../../hooks/useOutfits';
import { useReasonText } from '../../hooks/useReasonText';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { colors, radius, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Collage } from '../common/Collage';

type Props = { suggestion: Suggestion };

export function SuggestionCard({ suggestion: { itemIds, pieces, occasion, reasons } }: Props) {
  const { t } = useTranslation(['closet', 'wardrobe']);
  const navigation = useNavigation();
  const openTryOn = useOpenTryOn();
  const reasonText = useReasonText();
  const { kindName, pieceName } = useWardrobeNames();
  const save = useSaveOutfit();
  const saved = useOutfits().items.find((outfit) => outfit.itemIds.join() === itemIds.join());
  const disabled = !useIsOnline() || save.isPending;

  /** Try-ons and rooms take a saved outfit, so the card is saved on the way there. */
  function withOutfit(next?: (id: string) => void) {
    if (saved) return next?.(saved.id);
    const name = `${t(`wardrobe:occasion.${occasion}`)}: ${kindName(pieces[0])}`;
    save.mutate({ name, itemIds, occasion, source: 'ai' }, { onSuccess: ({ id }) => next?.(id) });
  }

  return (
    <View testID="suggestion" style={styles.card}>
      <View style={styles.row}>
        <Collage pieces={pieces} style={styles.half} />
        <View style={[styles.half, styles.pieces]}>
          {pieces.map((piece) => (
            <AppText key={piece.itemId} variant="label" maxFontSizeMultiplier={TEXT_SCALE.box}>
              {pieceName(piece)}
            </AppText>
          ))}
        </View>
      </View>
      <AppText variant="small" color="muted">
        {reasonText(reasons)}
      </AppText>
      <View style={styles.actions}>
        <Button
          small
          icon="auto-fix-high"
          label={t('outfits.tryOn')}
          disabled={disabled}
          onPress={() => withOutfit((id) => openTryOn('outfit', id))}
          style={styles.action}
        />
        <Button
          small
          variant="soft"
          icon={saved ? 'check' : 'bookmark-border'}
          label={t(saved ? 'stylist.saved' : 'stylist.save')}
          disabled={disabled || saved !== undefined}
          onPress={() => withOutfit()}
          style={styles.action}
        />
        <Button
          small
          variant="soft"
          icon="forum"
          label={t('outfits.sendToRoom')}
          disabled={disabled}
          onPress={() =>
            withOutfit((refId) => navigation.navigate('SendToRoom', { refType: 'outfit', refId }))
          }
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.md, backgroundColor: colors.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  half: { flex: 1 },
  pieces: { gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member, Relation } from '#contract';
import { useBefriend } from '../../hooks/useBuddies';
import { haptics } from '../../services/haptics';
import { confirm } from '../../services/notices';
import { radius, space } from '../../styles/theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

type Props = {
  member: Member;
  relation: Relation;
  /** Away from the list of requests, a bare Accept would not say what. */ spelledOut?: boolean;
};

/** The next step with a member: ask, accept or decline, withdraw, or remove. */
export function BuddyButton({ member, relation, spelledOut }: Props) {
  const { t } = useTranslation('setCard');
  const { mutate, isPending } = useBefriend(member);
  if (relation === 'self') return null;

  const isRequest = relation === 'sent' || relation === 'received';
  const isInviting = relation === 'none' || relation === 'received';

  async function handlePress() {
    if (relation === 'buddies') {
      const title = t('buddies.removeQuestion', { handle: member.handle });
      if (!(await confirm({ title, confirmLabel: t('buddies.remove'), destructive: true }))) return;
    }
    haptics.select();
    mutate(isInviting);
  }

  return (
    <View style={styles.buttons}>
      <Button
        small
        label={spelledOut && isRequest ? t(`buddies.spelledOut.${relation}`) : t(`buddies.step.${relation}`)}
        icon={relation === 'buddies' ? 'check' : undefined}
        variant={isInviting ? 'primary' : 'secondary'}
        loading={isPending}
        onPress={() => void handlePress()}
        style={styles.button}
      />
      {relation === 'received' && (
        <IconButton
          icon="close"
          label={t('buddies.decline')}
          fill="tile"
          disabled={isPending}
          onPress={() => mutate(false)}
          style={styles.decline}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
  buttons: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  decline: { borderRadius: radius.md },
});

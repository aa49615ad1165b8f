import {StyleSheet, View} from 'react-native';
import {AppText, Avatar, StatusPill} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {isTextLarge, spacing} from '~theme';

export const ROLE_TONES = {
  admin: 'warning',
  manager: 'info',
  member: 'neutral',
};

export const MemberIdentity = ({member}) => {
  const {t} = useTranslation();

  return (
    <View style={styles.row}>
      {!isTextLarge() && <Avatar name={member.name} size="large" />}
      <View style={styles.texts}>
        <AppText variant="section">{member.name}</AppText>
        <AppText selectable color="textSecondary">
          {member.email}
        </AppText>
        <View style={styles.pills}>
          <StatusPill
            label={t(`menu.roles.${member.role}`)}
            tone={ROLE_TONES[member.role]}
          />
          {!member.active && (
            <StatusPill
              label={t('members.statuses.deactivated')}
              tone="danger"
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});

import {formatTime} from '@kaambahi/domain/dateFormats';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  AttachmentList,
  Avatar,
  Card,
  IconBadge,
  UnsentMarker,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMemberName} from '~hooks/members/useMembers';
import {useCurrentMember} from '~hooks/useSession';
import {ClientQuestion} from '~screens/clientPages/components/ClientQuestion';
import {LoggedEmail} from '~screens/emails/components/LoggedEmail';
import {sizes, spacing} from '~theme';
import {CommentMenuButton} from './CommentMenuButton';

export const CommentRow = memo(({comment, onEdit, onReply}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const getMemberName = useMemberName();
  const {kind, authorId, body, email, question, createdAt, editedAt} = comment;
  const authorName = authorId
    ? getMemberName(authorId) || t('comments.unknownAuthor')
    : (question?.name ?? t('reminders.automatic'));
  const time = formatTime(createdAt);

  function renderContent() {
    if (question) {
      return (
        <ClientQuestion comment={comment} onReply={() => onReply(comment)} />
      );
    }
    return email ? (
      <LoggedEmail mailId={comment.mailId} email={email} message={body} />
    ) : (
      body !== '' && <AppText selectable>{body}</AppText>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {authorId || question ? (
          <Avatar name={authorName} size="small" />
        ) : (
          <IconBadge icon={BellRing} size={sizes.avatarSmall} />
        )}
        <View style={styles.byline}>
          <AppText variant="strong" numberOfLines={1} style={styles.author}>
            {authorName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {editedAt ? t('comments.editedAt', {time}) : time}
          </AppText>
        </View>
        {kind === 'note' && authorId === member?.id && (
          <View style={styles.menu}>
            <CommentMenuButton
              comment={comment}
              onEdit={() => onEdit(comment)}
            />
          </View>
        )}
      </View>
      {renderContent()}
      <AttachmentList attachments={comment.attachments} />
      <UnsentMarker record={comment} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  author: {flexShrink: 1},
  // The touch target overhangs, so every heading keeps one height.
  menu: {marginVertical: -spacing.sm, marginRight: -spacing.md},
});

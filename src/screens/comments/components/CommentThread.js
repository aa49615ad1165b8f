import {getIndiaDate} from '@kaambahi/domain/calendar';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState, RequestState, SectionTitle} from '~components';
import {PullToRefresh} from '~components/frame/PullToRefresh';
import {RefreshNotice} from '~components/frame/RequestState';
import {getPagingProps} from '~components/lists/paging';
import {useTranslation} from '~context/TranslationContext';
import {useCommentList} from '~hooks/comments/useComments';
import {useDayLabel} from '~hooks/useDayLabel';
import {ReplySheet} from '~screens/clientPages/components/ReplySheet';
import {sizes, spacing} from '~theme';
import {CommentComposer} from './CommentComposer';
import {CommentRow} from './CommentRow';
import {DaySeparator} from './DaySeparator';
import {EditCommentSheet} from './EditCommentSheet';
import {useThreadScroll} from '~hooks/comments/useThreadScroll';

const getDate = comment => comment && getIndiaDate(comment.createdAt);

/**
 * A task's or a client's thread, newest first, with its composer. It fills a
 * non-scrollable Page, and `header` scrolls above it.
 */
export const CommentThread = ({
  parentType,
  parentId,
  header,
  composerAction,
}) => {
  const {t} = useTranslation();
  const list = useCommentList({parentType, parentId});
  const getDayLabel = useDayLabel();
  const {listProps, handleHeaderLayout, scrollToNewest} = useThreadScroll();
  // The sheets are kept here, because the list may unmount a row while its sheet is open.
  const [editedComment, setEditedComment] = useState(null);
  const [repliedComment, setRepliedComment] = useState(null);
  const {records, request} = list;

  const renderItem = ({item: comment, index}) => (
    <View style={styles.cell}>
      {getDate(comment) !== getDate(records[index - 1]) && (
        <DaySeparator label={getDayLabel(getDate(comment))} />
      )}
      <CommentRow
        comment={comment}
        onEdit={setEditedComment}
        onReply={setRepliedComment}
      />
    </View>
  );

  return (
    <>
      <FlatList
        {...listProps}
        data={records}
        renderItem={renderItem}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh reload={request.reload} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header} onLayout={handleHeaderLayout}>
            {header}
            {header && <SectionTitle title={t('comments.title')} />}
            <RefreshNotice request={request} />
          </View>
        }
        ListEmptyComponent={
          request.hasData ? (
            <EmptyState
              isCompact={Boolean(header)}
              icon={MessageSquare}
              message={t(`comments.${parentType}.empty`)}
            />
          ) : (
            <RequestState isCompact={Boolean(header)} request={request} />
          )
        }
        {...getPagingProps(list)}
      />
      <CommentComposer
        key={parentId}
        parentType={parentType}
        parentId={parentId}
        action={composerAction}
        onSaved={scrollToNewest}
      />
      {repliedComment && (
        <ReplySheet
          comment={repliedComment}
          onClose={() => setRepliedComment(null)}
        />
      )}
      {editedComment && (
        <EditCommentSheet
          comment={editedComment}
          onClose={() => setEditedComment(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content,
    padding: spacing.lg,
  },
  header: {gap: spacing.lg},
  cell: {gap: spacing.sm, paddingBottom: spacing.md},
});

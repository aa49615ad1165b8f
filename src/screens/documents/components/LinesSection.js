import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Card, SectionTitle} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useFirstFrameLimit} from '~hooks/useFirstFrameLimit';
import {spacing} from '~theme';

const FIRST_FRAME_ROW_COUNT = 2;
const INITIAL_HEAD_COUNT = 10;
const TAIL_COUNT = 10;
const REVEAL_COUNT = 50;

/**
 * A document's lines, above `children`. A long list mounts only its first and
 * last lines, and any that `isPinned`, until the user asks for more. The section
 * grows after its first `firstFrameRowCount` rows, so what follows it needs `Deferred`.
 */
export const LinesSection = ({
  lines,
  renderLine,
  isPinned,
  firstFrameRowCount = FIRST_FRAME_ROW_COUNT,
  children,
}) => {
  const {t} = useTranslation();
  const [headCount, setHeadCount] = useState(INITIAL_HEAD_COUNT);
  const rowLimit = useFirstFrameLimit(firstFrameRowCount);

  const rows = lines.flatMap((line, index) =>
    index < headCount || index >= lines.length - TAIL_COUNT || isPinned?.(line)
      ? [renderLine(line, index)]
      : [],
  );
  const hiddenCount = lines.length - rows.length;
  if (hiddenCount > 0) {
    rows.splice(
      headCount,
      0,
      <Button
        key="showMore"
        variant="quiet"
        label={t('documents.lines.showMore', {
          count: Math.min(hiddenCount, REVEAL_COUNT),
        })}
        onPress={() => setHeadCount(headCount + REVEAL_COUNT)}
      />,
    );
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={t('documents.lines.title')} />
      {rows.length > 0 && <Card isList>{rows.slice(0, rowLimit)}</Card>}
      {rows.length <= rowLimit && children}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.sm, marginTop: spacing.xs},
});

import {isCodeNotice} from '@kaambahi/domain/gst/problems';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {LineCodesSheet} from './LineCodesSheet';
import {ProblemSheet} from './ProblemSheet';

/** Lists a summary's `problems` or its `codeNotices`, which have the same shape. */
export const ProblemSection = ({title, problems}) => {
  const {t} = useTranslation();
  const [openCode, setOpenCode] = useState(null);
  const [editedEntry, setEditedEntry] = useState(null);
  const openProblem = problems.find(({code}) => code === openCode);
  const getTitle = code =>
    t([
      `gstReturns.problems.${code}.listTitle`,
      `gstReturns.problems.${code}.title`,
    ]);

  return (
    <>
      {problems.length > 0 && (
        <Section isList title={title}>
          {problems.map(({code, count, gstin, documents}) => (
            <ListRow
              key={code}
              showsChevron
              icon={isCodeNotice({code}) ? Info : TriangleAlert}
              iconTone={isCodeNotice({code}) ? 'info' : 'danger'}
              title={getTitle(code)}
              subtitle={
                gstin ??
                t('gstReturns.problems.documents', {
                  count,
                  number: documents[0].number,
                  otherCount: count - 1,
                })
              }
              onPress={() => setOpenCode(code)}
            />
          ))}
        </Section>
      )}
      {openProblem && !editedEntry && (
        <ProblemSheet
          problem={openProblem}
          title={getTitle(openCode)}
          onEditCodes={setEditedEntry}
          onClose={() => setOpenCode(null)}
        />
      )}
      {editedEntry && (
        <LineCodesSheet
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
};

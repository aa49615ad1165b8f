import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ProblemSheet} from './ProblemSheet';

export const ProblemSection = ({summary: {problems, filing}}) => {
  const {t} = useTranslation();
  const [openCode, setOpenCode] = useState(null);
  const openProblem = problems.find(({code}) => code === openCode);
  const titleKey = filing.status === 'filed' ? 'filedTitle' : 'title';

  if (problems.length === 0) {
    return null;
  }
  return (
    <>
      <Section isList title={t(`gstReturns.problems.${titleKey}`)}>
        {problems.map(({code, count, gstin, documents}) => (
          <ListRow
            key={code}
            showsChevron
            icon={TriangleAlert}
            iconTone="danger"
            title={t(`gstReturns.problems.${code}.title`)}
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
      {openProblem && (
        <ProblemSheet problem={openProblem} onClose={() => setOpenCode(null)} />
      )}
    </>
  );
};

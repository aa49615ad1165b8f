import Milestone from 'lucide-react-native/icons/milestone';
import {AppText, Button, Section, TextField} from '~components';
import {PoNumberField} from '~components/forms/PoNumberField';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useSendStep} from '~hooks/proposals/useSendStep';
import {
  buildFirstStages,
  StageFields,
} from '~screens/contracts/components/StageFields';
import {DocumentForm} from '~screens/documents/components/editor/DocumentForm';
import {IntroField} from './IntroField';

const StagesSection = () => {
  const {t} = useTranslation();
  const hasStages = useFormSelector(form => form.values.stages.length > 0);
  const setValue = useFormSelector(form => form.setValue);

  return (
    <Section title={t('contracts.stages.title')}>
      {hasStages ? (
        <StageFields />
      ) : (
        <>
          <AppText color="textSecondary">{t('contracts.stages.hint')}</AppText>
          <Button
            variant="secondary"
            icon={Milestone}
            label={t('contracts.stages.start')}
            onPress={() => setValue('stages', buildFirstStages(t))}
          />
        </>
      )}
    </Section>
  );
};

const QuotePoNumberField = () => {
  const {t} = useTranslation();
  const isOffered = useFormSelector(form => form.client?.poRequired);

  return (
    <PoNumberField isOffered={isOffered} hint={t('contracts.po.hints.quote')} />
  );
};

export const ProposalForm = props => {
  const {t} = useTranslation();
  const sendStep = useSendStep();

  return (
    <DocumentForm
      {...props}
      type="quote"
      issueStep={sendStep}
      afterDates={
        <>
          <TextField
            isOptional
            name="title"
            label={t('proposals.titleField.label')}
            hint={t('proposals.titleField.hint')}
          />
          <QuotePoNumberField />
        </>
      }
      beforeLines={<IntroField />}
      afterTotals={<StagesSection />}
    />
  );
};

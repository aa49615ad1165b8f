import {useTranslation} from 'react-i18next';
import {Card, Divider, FormPage, Section, TextField} from '~components';
import {TotalRows} from '../TotalRows';
import {DiscountFields} from './DiscountFields';
import {DocumentDateFields} from './DocumentDateFields';
import {EditorFooter} from './EditorFooter';
import {LinesEditor} from './LinesEditor';
import {RecipientFields} from './RecipientFields';
import {useDocumentForm} from './useDocumentForm';

/**
 * The editor of every document type. `issueStep` has the shape that
 * useIssueStep returns, and `children` are the type's own fields.
 */
export const DocumentForm = ({
  type,
  title,
  draft,
  initialClient,
  issueStep,
  children,
}) => {
  const {t} = useTranslation();
  const {form, totals} = useDocumentForm({
    type,
    draft,
    initialClient,
    issueStep,
  });

  return (
    <FormPage
      form={form}
      title={title}
      footer={<EditorFooter totals={totals} issueLabel={issueStep.label} />}>
      <Card>
        <RecipientFields
          savedClientName={draft?.clientName}
          taxTreatment={totals.taxTreatment}
        />
        <DocumentDateFields type={type} />
      </Card>
      {children}
      <LinesEditor isTaxed={totals.taxTreatment !== 'none'} />
      <Section title={t('documents.totals.title')}>
        <DiscountFields unit={form.values.discountUnit} />
        <Divider />
        <TotalRows totals={totals} />
      </Section>
      <Card>
        <TextField
          isOptional
          name="terms"
          preset="multiline"
          label={t('documents.editor.terms')}
        />
      </Card>
    </FormPage>
  );
};

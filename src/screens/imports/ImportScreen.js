import {useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {useRecordImport} from '~hooks/imports/useImports';
import {FileStep} from './components/FileStep';
import {ImportPage} from './components/ImportPage';
import {PreviewButton, PreviewStep} from './components/PreviewStep';
import {ResultButtons, ResultStep} from './components/ResultStep';

/** Params: `{kind?}`. */
export const ImportScreen = ({route}) => {
  const {t} = useTranslation();
  const [kind, setKind] = useState(route.params?.kind ?? 'clients');
  const steps = useRecordImport(kind);
  const Footer = steps.step === 'result' ? ResultButtons : PreviewButton;

  return (
    <ImportPage
      title={t(`imports.kinds.${kind}.title`)}
      steps={steps}
      getFieldLabel={field => t(`imports.fields.${field}`, {context: kind})}
      footer={<Footer kind={kind} steps={steps} onKindChange={setKind} />}>
      {steps.step === 'file' && <FileStep kind={kind} onKindChange={setKind} />}
      {steps.step === 'preview' && <PreviewStep kind={kind} steps={steps} />}
      {steps.step === 'result' && <ResultStep kind={kind} steps={steps} />}
    </ImportPage>
  );
};

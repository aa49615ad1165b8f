import {useState} from 'react';
import {useDevice} from '~context/DeviceContext';

export const IMPORT_STEPS = ['file', 'columns', 'preview', 'result'];

const INITIAL_STATE = {
  step: 'file',
  file: null,
  options: {},
  layout: null,
  report: null,
  error: null,
  progress: null,
  hasSkippedColumns: false,
};

/**
 * The state of a step-by-step spreadsheet import. `sendFile({file, options, onProgress})`
 * resolves with a report that has a `layout`; `options.dryRun` is true for a preview.
 */
export function useImportSteps(sendFile) {
  const {pickers} = useDevice();
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = changes =>
    setState(previous => ({...previous, ...changes}));

  async function uploadFile(nextStep, {file, options, maySkipColumns}) {
    const dryRun = nextStep !== 'result';
    const onProgress = fraction =>
      setState(previous => ({
        ...previous,
        // axios throttles progress events, so one can arrive after the response.
        progress: previous.progress && {...previous.progress, fraction},
      }));
    updateState({file, error: null, progress: {fraction: 0, dryRun}});
    try {
      const report = await sendFile({
        file,
        options: {...options, dryRun},
        onProgress,
      });
      const skipsColumns = maySkipColumns && report.layout.isRecognised;
      updateState({
        options,
        report,
        layout: report.layout,
        ...(skipsColumns
          ? {step: 'preview', hasSkippedColumns: true}
          : {step: nextStep}),
      });
    } catch (error) {
      updateState(
        error.code === 'columns_missing'
          ? {step: 'columns', options, layout: error.params.layout}
          : {error},
      );
    } finally {
      updateState({progress: null});
    }
  }

  const {step, file, options, layout, hasSkippedColumns} = state;
  const canGoBack = ['columns', 'preview'].includes(step);
  const restart = () => setState(INITIAL_STATE);
  const showColumns = () =>
    updateState({step: 'columns', hasSkippedColumns: false, error: null});

  return {
    ...state,
    mapping: {...layout?.mapping, ...options.mapping},
    canGoBack,

    async pickFile() {
      const picked = await pickers.pickDocument();
      if (picked.status === 'picked') {
        await uploadFile('columns', {
          file: picked.file,
          options: {},
          maySkipColumns: true,
        });
      }
    },
    selectSheet: sheet => uploadFile('columns', {file, options: {sheet}}),
    mapColumn: (field, index) =>
      updateState({
        options: {...options, mapping: {...options.mapping, [field]: index}},
      }),
    showPreview: optionChanges =>
      uploadFile('preview', {file, options: {...options, ...optionChanges}}),
    confirmImport: () => uploadFile('result', {file, options}),
    showColumns,
    goBack: step === 'preview' && !hasSkippedColumns ? showColumns : restart,
    restart,
  };
}

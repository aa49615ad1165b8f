import _ from 'lodash';
import {useLayoutEffect} from 'react';
import {FormProvider} from '~components';
import {CreditLineFields} from '~screens/creditNotes/components/CreditLineFields';
import {renderScreen} from './kit/renderScreen';

const INVOICE = {taxTreatment: 'none', currency: 'INR', discount: '0.00'};

const FirstCommitListener = ({onCommit}) => {
  useLayoutEffect(() => {
    onCommit();
  }, [onCommit]);
  return null;
};

test('every line is in the first frame, so the fields below do not move', async () => {
  const renderedIndexes = new Set();
  const lines = _.times(5, index => ({
    taxable: '100.00',
    get description() {
      renderedIndexes.add(index);
      return 'Consulting';
    },
  }));
  let firstFrameLineCount;

  await renderScreen(
    <FormProvider form={{values: {lines}, errors: {}, fieldRefs: new Map()}}>
      <CreditLineFields invoice={INVOICE} />
      <FirstCommitListener
        onCommit={() => {
          firstFrameLineCount = renderedIndexes.size;
        }}
      />
    </FormProvider>,
  );

  expect(firstFrameLineCount).toBe(lines.length);
});

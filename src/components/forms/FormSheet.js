import {useRef} from 'react';
import {useFormGetter} from '~context/FormContext';
import {useConfirmDiscard} from '~hooks/forms/useConfirmDiscard';
import {useScrollToFocusedInput} from '~hooks/forms/useScrollToFocusedInput';
import {BottomSheet} from '../overlays/BottomSheet';
import {ErrorScroller} from './ErrorScroller';
import {FieldColumn} from './Form';
import {FormFooter} from './FormFooter';
import {FormProvider} from './FormProvider';

/** The sheet of the enclosing FormProvider's form. A change of values does not render it. */
export const FormSheetFrame = ({
  submitLabel,
  footer,
  onClose,
  children,
  ...sheetProps
}) => {
  const confirmDiscard = useConfirmDiscard();
  const getForm = useFormGetter();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  useScrollToFocusedInput(scrollRef, contentRef);

  async function requestClose() {
    if (!getForm().isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <>
      <BottomSheet
        {...sheetProps}
        scrollRef={scrollRef}
        onClose={requestClose}
        footer={<FormFooter submitLabel={submitLabel}>{footer}</FormFooter>}>
        <FieldColumn ref={contentRef}>{children}</FieldColumn>
      </BottomSheet>
      <ErrorScroller scrollRef={scrollRef} contentRef={contentRef} />
    </>
  );
};

export const FormSheet = ({form, ...frameProps}) => (
  <FormProvider form={form}>
    <FormSheetFrame {...frameProps} />
  </FormProvider>
);

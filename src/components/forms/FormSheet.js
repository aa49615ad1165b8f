import {useConfirmDiscard} from '~hooks/forms/useConfirmDiscard';
import {useScrollToError} from '~hooks/forms/useScrollToError';
import {useScrollToFocusedInput} from '~hooks/forms/useScrollToFocusedInput';
import {BottomSheet} from '../overlays/BottomSheet';
import {FieldColumn} from './Form';
import {FormFooter} from './FormFooter';
import {FormProvider} from './FormProvider';

export const FormSheet = ({
  form,
  submitLabel,
  footer,
  onClose,
  children,
  ...sheetProps
}) => {
  const confirmDiscard = useConfirmDiscard();
  const {scrollRef, contentRef} = useScrollToError(form);
  useScrollToFocusedInput(scrollRef, contentRef);

  async function requestClose() {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <FormProvider form={form}>
      <BottomSheet
        {...sheetProps}
        scrollRef={scrollRef}
        onClose={requestClose}
        footer={<FormFooter submitLabel={submitLabel}>{footer}</FormFooter>}>
        <FieldColumn ref={contentRef}>{children}</FieldColumn>
      </BottomSheet>
    </FormProvider>
  );
};

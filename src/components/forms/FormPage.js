import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirmDiscard} from '~hooks/forms/useConfirmDiscard';
import {useScrollToError} from '~hooks/forms/useScrollToError';
import {useScrollToFocusedInput} from '~hooks/forms/useScrollToFocusedInput';
import {Page} from '../frame/Page';
import {FieldColumn} from './Form';
import {FormFooter} from './FormFooter';
import {FormProvider} from './FormProvider';

export const FormPage = ({
  form,
  submitLabel,
  footer,
  confirmsDiscard = true,
  children,
  ...pageProps
}) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const {scrollRef, contentRef} = useScrollToError(form);
  useScrollToFocusedInput(scrollRef, contentRef);

  usePreventRemove(confirmsDiscard && form.isDirty, async ({data}) => {
    // `onSubmit` navigates away after saving, which needs no question.
    if (form.submissionRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <FormProvider form={form}>
      <Page
        isCompact
        {...pageProps}
        scrollRef={scrollRef}
        footer={<FormFooter submitLabel={submitLabel}>{footer}</FormFooter>}>
        <FieldColumn ref={contentRef}>{children}</FieldColumn>
      </Page>
    </FormProvider>
  );
};

import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useFormGetter, useFormSelector} from '~context/FormContext';
import {useConfirmDiscard} from '~hooks/forms/useConfirmDiscard';
import {useScrollToFocusedInput} from '~hooks/forms/useScrollToFocusedInput';
import {Page} from '../frame/Page';
import {ErrorScroller} from './ErrorScroller';
import {FieldColumn} from './Form';
import {FormFooter} from './FormFooter';
import {FormProvider} from './FormProvider';

/** The page of the enclosing FormProvider's form. A change of values does not render it. */
export const FormPageFrame = ({
  submitLabel,
  footer,
  confirmsDiscard = true,
  children,
  ...pageProps
}) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const getForm = useFormGetter();
  const isDirty = useFormSelector(form => form.isDirty);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  useScrollToFocusedInput(scrollRef, contentRef);

  usePreventRemove(confirmsDiscard && isDirty, async ({data}) => {
    // `onSubmit` navigates away after saving, which needs no question.
    if (getForm().submissionRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <>
      <Page
        isCompact
        {...pageProps}
        scrollRef={scrollRef}
        footer={<FormFooter submitLabel={submitLabel}>{footer}</FormFooter>}>
        <FieldColumn ref={contentRef}>{children}</FieldColumn>
      </Page>
      <ErrorScroller scrollRef={scrollRef} contentRef={contentRef} />
    </>
  );
};

export const FormPage = ({form, ...frameProps}) => (
  <FormProvider form={form}>
    <FormPageFrame {...frameProps} />
  </FormProvider>
);

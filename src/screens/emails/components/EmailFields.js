import {AttachmentsField, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const RecipientFields = ({toHint}) => {
  const {t} = useTranslation();

  return (
    <>
      <TextField
        name="to"
        preset="email"
        label={t('emails.to')}
        hint={toHint}
      />
      <TextField
        isOptional
        name="cc"
        preset="emailList"
        label={t('emails.cc')}
        placeholder={t('emails.ccPlaceholder')}
      />
    </>
  );
};

/** The fields of `documentEmailSchema`. `messageProps` label the message. */
export const EmailFields = ({toHint, messageProps}) => {
  const {t} = useTranslation();

  return (
    <>
      <RecipientFields toHint={toHint} />
      <TextField name="subject" label={t('emails.subject')} />
      <TextField name="message" preset="multiline" {...messageProps} />
      <AttachmentsField name="attachments" />
    </>
  );
};

import PenLine from 'lucide-react-native/icons/pen-line';
import {useState} from 'react';
import {AppText, BottomSheet, Button, ControlFrame, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useFormField} from '~hooks/forms/useFormField';
import {RichTextEditor} from './RichTextEditor';
import {RichTextView} from './RichTextView';

/** Editing happens in a sheet, because the form cannot scroll to a caret inside a web view. */
export const IntroField = () => {
  const {t} = useTranslation();
  const {value, error, onChange, containerRef} = useFormField('introHtml');
  const [isEditing, setIsEditing] = useState(false);
  const title = t('proposals.intro.title');
  const closeSheet = () => setIsEditing(false);

  return (
    <Section title={title}>
      <ControlFrame error={error} containerRef={containerRef}>
        {value ? (
          <RichTextView html={value} label={title} />
        ) : (
          <AppText color="textSecondary">{t('proposals.intro.hint')}</AppText>
        )}
      </ControlFrame>
      <Button
        variant="secondary"
        icon={PenLine}
        label={t(value ? 'proposals.intro.edit' : 'proposals.intro.write')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet
          isTall
          isScrollable={false}
          title={title}
          onClose={closeSheet}
          footer={
            <Button
              variant="main"
              label={t('common.done')}
              onPress={closeSheet}
            />
          }>
          <RichTextEditor
            html={value}
            label={t('proposals.intro.editor')}
            placeholder={t('proposals.intro.placeholder')}
            onChange={onChange}
          />
        </BottomSheet>
      )}
    </Section>
  );
};

import {Section, SegmentedControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useAppearance} from '~hooks/settings/useAppearance';

export const AppearanceSection = () => {
  const {t} = useTranslation();
  const {appearances, appearance, setAppearance} = useAppearance();

  return (
    <Section title={t('settings.appearance.title')}>
      <SegmentedControl
        label={t('settings.appearance.label')}
        options={appearances.map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </Section>
  );
};

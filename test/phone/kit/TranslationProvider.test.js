import {act, renderHook} from '@testing-library/react-native';
import {useTranslation} from '~context/TranslationContext';
import {TranslationProvider} from '~providers/TranslationProvider';
import {i18n} from '~translations';

const renderTranslation = () =>
  renderHook(useTranslation, {wrapper: TranslationProvider}).result;

afterEach(() => act(() => i18n.changeLanguage('en')));

test('one key is translated for each set of options', () => {
  const {t} = renderTranslation().current;

  const texts = [1, 2].map(count => t('receivables.invoiceCount', {count}));

  expect(texts).toEqual(['1 invoice', '2 invoices']);
});

test('a change of language replaces cached texts', async () => {
  i18n.addResource('hi', 'translation', 'common.back', 'वापस');
  const translation = renderTranslation();
  expect(translation.current.t('common.back')).toBe('Back');

  await act(() => i18n.changeLanguage('hi'));

  expect(translation.current.t('common.back')).toBe('वापस');
});

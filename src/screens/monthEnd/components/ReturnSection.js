import {formatPeriod, isIff} from '@kaambahi/domain/gst/periods';
import {useNavigation} from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

const STATUS_TONES = {
  in_progress: 'neutral',
  open: 'warning',
  filed: 'success',
};

export const ReturnSection = ({checklist: {month, gstr1}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {period, status} = gstr1;
  const context = isIff(period) ? 'iff' : undefined;

  return (
    <Section isList title={t('monthEnd.return.title')}>
      <ListRow
        showsChevron
        icon={FileCheck}
        title={t('monthEnd.return.name', {context})}
        subtitle={formatPeriod(period)}
        pill={{
          tone: STATUS_TONES[status],
          label: t(`monthEnd.return.statuses.${status}`, {context}),
        }}
        onPress={() => navigation.navigate('Gstr1', {month})}
      />
    </Section>
  );
};

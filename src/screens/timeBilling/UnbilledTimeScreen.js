import {formatReadyValue} from '@kaambahi/domain/timeBilling/readyToBill';
import _ from 'lodash';
import Clock from 'lucide-react-native/icons/clock';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useUnbilledTime} from '~hooks/timeBilling/useTimeBilling';
import {UnbilledProjectRow} from './components/UnbilledProjectRow';

const renderRow = project => <UnbilledProjectRow project={project} />;

export const UnbilledTimeScreen = () => {
  const {t} = useTranslation();
  const {unbilled, request} = useUnbilledTime();

  return (
    <ListPage
      title={t('timeBilling.ready.title')}
      subtitle={
        unbilled &&
        t('timeBilling.ready.value', {
          value: formatReadyValue(unbilled.projects),
        })
      }
      list={{records: unbilled?.projects ?? [], request, loadMore: _.noop}}
      renderRow={renderRow}
      empty={{icon: Clock, message: t('timeBilling.blockers.noHours')}}
    />
  );
};

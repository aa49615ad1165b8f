import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import _ from 'lodash';
import {DetailRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const RateRows = ({member}) => {
  const {t} = useTranslation();
  const formatRate = rate => (rate ? formatRupees(rate) : t('members.notSet'));
  const earlierCosts = _.orderBy(member.earlierCosts, 'before', 'desc');

  return (
    <>
      <DetailRow
        label={t('members.fields.billingRate')}
        value={formatRate(member.billingRate)}
      />
      <DetailRow
        label={
          earlierCosts.length > 0
            ? t('members.costFrom', {date: formatDate(earlierCosts[0].before)})
            : t('members.fields.hourlyCost')
        }
        value={formatRate(member.hourlyCost)}
      />
      {earlierCosts.map(({before, hourlyCost}) => (
        <DetailRow
          key={before}
          label={t('members.costBefore', {date: formatDate(before)})}
          value={formatRate(hourlyCost)}
        />
      ))}
    </>
  );
};

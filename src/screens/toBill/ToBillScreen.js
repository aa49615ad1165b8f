import {getMonthRange} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {isPositive} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {formatReadyValue} from '@kaambahi/domain/timeBilling/readyToBill';
import _ from 'lodash';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {View} from 'react-native';
import {AppText, Button, FilterChips, ListPage, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';
import {BatchRow} from './components/BatchRow';
import {SelectAllBar} from './components/SelectAllBar';
import {useBatch} from './useBatch';
import {useProjectDrafts} from './useProjectDrafts';
import {useReadyItems} from './useReadyItems';

const PERIOD_NAMES = ['all', 'lastMonth'];

export const ToBillScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {to} = getMonthRange(useToday(), -1);
  const [periodName, setPeriodName] = useState('all');
  const period = periodName === 'lastMonth' ? {to} : undefined;
  const {items, unratedProjects, request} = useReadyItems(period);
  const {drafts} = useProjectDrafts();
  // Only the user knows whether a stage has been reached.
  const batch = useBatch(items, item => !item.isStage);
  // Without `hasData`, only a part of the items is cached, and no row is shown.
  const count = request.hasData ? batch.selectedItems.length : 0;

  async function createDrafts() {
    const outcomes = await batch.runBatch(item => item.createDraft());
    const [created, refused] = _.partition(outcomes, 'result');
    navigation.navigate('ReviewDrafts', {
      draftIds: _.map(created, 'result.id'),
      refusals: refused.map(({item, message}) => ({
        ..._.pick(item, ['id', 'name', 'route']),
        message,
      })),
    });
  }

  function renderRow(item) {
    const text = batch.outcomes[item.id]?.message;
    return (
      <BatchRow
        title={item.name}
        subtitle={item.clientName}
        // A foreign project's expenses have no value until its draft has a rate.
        amount={isPositive(item.value) && item.value}
        currency={item.currency}
        notes={[{text: item.description}, text && {text, tone: 'danger'}]}
        isSelected={batch.isSelected(item)}
        onToggle={() => batch.toggleItem(item)}
        onPress={() => navigation.navigate(...item.route)}
      />
    );
  }

  const header = (
    <>
      {drafts.length > 0 && (
        <Notice
          message={t('toBill.waiting', {count: drafts.length})}
          action={{
            label: t('toBill.review.title'),
            onPress: () => navigation.navigate('ReviewDrafts'),
          }}
        />
      )}
      {unratedProjects.map(({id, name, minutes}) => (
        <Notice
          key={id}
          tone="warning"
          message={t('toBill.unrated', {
            name,
            duration: formatDuration(minutes),
          })}
          action={{
            label: t('timeBilling.blockers.setRate'),
            onPress: () => navigation.navigate('ProjectRates', {id}),
          }}
        />
      ))}
      <View>
        <FilterChips
          value={periodName}
          onChange={setPeriodName}
          options={PERIOD_NAMES.map(value => ({
            value,
            label: t(`toBill.periods.${value}`),
          }))}
        />
        {period && (
          <AppText variant="caption" color="textSecondary">
            {t('toBill.upTo', {date: formatDate(to)})}
          </AppText>
        )}
        {_.some(items, 'isStage') && (
          <SelectAllBar
            hint={t('toBill.stagesHint')}
            onPress={batch.selectAll}
          />
        )}
      </View>
    </>
  );

  return (
    <ListPage
      title={t('toBill.title')}
      subtitle={
        count > 0
          ? t('timeBilling.ready.value', {
              value: formatReadyValue(batch.selectedItems),
            })
          : undefined
      }
      header={header}
      list={{records: items, request, loadMore: _.noop}}
      renderRow={renderRow}
      empty={{icon: Clock, message: t('toBill.empty')}}
      footer={
        request.hasData && (
          <Button
            variant="main"
            label={t('toBill.create', {count})}
            isDisabled={count === 0}
            onPress={createDrafts}
          />
        )
      }
    />
  );
};

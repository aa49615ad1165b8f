import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {EmptyState, Tabs} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {DayList} from './DayList';
import {WeekGrid} from './WeekGrid';

const LAYOUTS = {byTask: WeekGrid, byDay: DayList};

/** A week's time as a grid or as a list. Without `onAdd`, no time can be added. */
export const WeekEntries = ({emptyAction, ...layoutProps}) => {
  const {entries, editor} = layoutProps;
  const {t} = useTranslation();
  const [layout, setLayout] = useState('byTask');
  const Layout = LAYOUTS[layout];
  const hasRows = (editor?.rows ?? entries).length > 0;
  const isEmpty = layout === 'byTask' ? !hasRows : entries.length === 0;

  function changeLayout(nextLayout) {
    editor?.finishEditing();
    setLayout(nextLayout);
  }

  return (
    <>
      {hasRows && (
        <Tabs
          options={Object.keys(LAYOUTS).map(value => ({
            value,
            label: t(`timesheet.${value}`),
          }))}
          value={layout}
          onChange={changeLayout}
        />
      )}
      {isEmpty ? (
        <EmptyState
          icon={Clock}
          message={t('timesheet.empty')}
          action={emptyAction}
        />
      ) : (
        <Layout {...layoutProps} />
      )}
    </>
  );
};

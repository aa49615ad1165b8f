import {formatRupees} from '@kaambahi/domain/money';
import {Card, Notice, Section, SwitchControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {NoteRow} from '~screens/imports/components/NoteRow';

/** Deposits that lower the balance mean reversed columns, or an overdraft account. */
export const DirectionCheck = ({
  balanceCheck: {isReversed, isOverdraft},
  onOverdraftChange,
}) => {
  const {t} = useTranslation();

  return (
    <>
      {isReversed && (
        <Notice
          tone="warning"
          title={t('imports.balance.reversed')}
          message={t('imports.balance.reversedDetail')}
        />
      )}
      {(isReversed || isOverdraft) && (
        <Card>
          <SwitchControl
            label={t('imports.balance.overdraft')}
            hint={t('imports.balance.overdraftHint')}
            value={isOverdraft}
            onChange={onOverdraftChange}
          />
        </Card>
      )}
    </>
  );
};

export const BalanceCheck = ({balanceCheck: {breakCount, breaks}}) => {
  const {t} = useTranslation();
  if (breakCount === 0) {
    return <Notice tone="success" message={t('imports.balance.matches')} />;
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t('imports.balance.breaks', {count: breakCount})}
        message={t('imports.balance.breaksDetail')}
      />
      <Section isList title={t('imports.balance.breaksTitle')}>
        {breaks.map(({row, balance, expectedBalance}) => (
          <NoteRow
            key={row}
            title={t('imports.row', {row})}
            note={t('imports.balance.break', {
              balance: formatRupees(balance),
              expected: formatRupees(expectedBalance),
            })}
          />
        ))}
      </Section>
    </>
  );
};

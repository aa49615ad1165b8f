import {
  acceptsSuppliedCode,
  isBuyerProblem,
} from '@kaambahi/domain/gst/problems';
import {useNavigation} from '@react-navigation/native';
import UserPen from 'lucide-react-native/icons/user-pen';
import {
  AppText,
  BottomSheet,
  Button,
  Card,
  Footnote,
  IconButton,
  ListRow,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCompanySettingsAction} from '~hooks/gstReturns/useCompanySettingsAction';
import {useProblemText} from '~hooks/gstReturns/useProblemText';
import {SharedCodeButton} from './SharedCodeButton';

const DETAIL_SCREENS = {invoice: 'Invoice', credit_note: 'CreditNote'};

export const ProblemSheet = ({
  problem: {code, count, documents},
  title,
  onEditCodes,
  onClose,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getProblemText = useProblemText();
  const settingsAction = useCompanySettingsAction();
  const isClientProblem = isBuyerProblem({code});
  const isCodeProblem = acceptsSuppliedCode({code});
  const unlistedCount = count - documents.length;

  function openRecord(screenName, id) {
    onClose();
    navigation.navigate(screenName, {id});
  }

  function openSettings() {
    onClose();
    settingsAction.onPress();
  }

  const renderRow = document => (
    <ListRow
      key={document.id}
      title={document.buyerName}
      subtitle={`${document.number} · ${getProblemText(document).location}`}
      showsChevron={!isClientProblem}
      trailing={
        isClientProblem && (
          <IconButton
            icon={UserPen}
            label={t('gstReturns.problems.editClient', {
              name: document.buyerName,
            })}
            onPress={() => openRecord('ClientEditor', document.clientId)}
          />
        )
      }
      onPress={() =>
        isCodeProblem
          ? onEditCodes(document)
          : openRecord(DETAIL_SCREENS[document.type], document.id)
      }
    />
  );

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText>{t(`gstReturns.problems.${code}.remedy`)}</AppText>
      {documents.length === 0 ? (
        settingsAction && (
          <Button label={settingsAction.label} onPress={openSettings} />
        )
      ) : (
        <>
          {isCodeProblem && <SharedCodeButton documents={documents} />}
          <Card isList>{documents.map(renderRow)}</Card>
          {unlistedCount > 0 && (
            <AppText>
              {t('gstReturns.problems.unlisted', {count: unlistedCount})}
            </AppText>
          )}
          {!isCodeProblem && (
            <Footnote>{t('gstReturns.problems.settledAdvice')}</Footnote>
          )}
        </>
      )}
    </BottomSheet>
  );
};

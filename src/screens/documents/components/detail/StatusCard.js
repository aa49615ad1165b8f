import {isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, Button, Card, StatusPill} from '~components';
import {useShareDocument} from '~hooks/documents/useDocumentPdf';
import {spacing} from '~theme';
import {useDocumentStatus} from '~hooks/documents/useDocumentStatus';
import {Settlement} from './Settlement';

const PdfButtons = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shareDocument = useShareDocument();

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={Eye}
        label={t('documents.actions.preview')}
        onPress={() =>
          navigation.navigate('DocumentPreview', {id: document.id})
        }
        style={styles.grow}
      />
      <Button
        variant="secondary"
        icon={Share2}
        label={t('common.share')}
        onPress={() => shareDocument(document)}
        style={styles.grow}
      />
    </View>
  );
};

/** Leads with what is owed, or else the total. Settlement rows add up to the balance, even at zero. */
function getFigureField({balance, amountAdjusted, amountTds, unusedCredit}) {
  if ([balance, amountAdjusted, amountTds].some(isPositive)) {
    return 'balance';
  }
  return isPositive(unusedCredit) ? 'unusedCredit' : 'total';
}

export const StatusCard = ({document}) => {
  const {t} = useTranslation();
  const {pill, dueText, dueTone} = useDocumentStatus(document);
  const figureField = getFigureField(document);

  return (
    <Card>
      <View accessible>
        <View style={styles.row}>
          <AppText variant="label" color="textSecondary" style={styles.grow}>
            {t(`documents.totals.${figureField}`)}
          </AppText>
          <StatusPill {...pill} />
        </View>
        <Amount
          variant="display"
          align="left"
          value={document[figureField]}
          style={document.status === 'cancelled' && styles.cancelled}
        />
        {dueText && (
          <AppText variant="label" color="textSecondary" tone={dueTone}>
            {dueText}
          </AppText>
        )}
      </View>
      <Settlement invoice={document} />
      {document.isImported ? (
        <AppText variant="caption" color="textSecondary">
          {t('documents.imported')}
        </AppText>
      ) : (
        <PdfButtons document={document} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  grow: {flexGrow: 1},
  cancelled: {textDecorationLine: 'line-through'},
});

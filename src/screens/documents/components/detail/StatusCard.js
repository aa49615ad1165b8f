import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Amount,
  AppText,
  Button,
  Card,
  ProgressBar,
  StatusPill,
} from '~components';
import {useShareDocument} from '~hooks/useDocumentPdf';
import {spacing} from '~theme';
import {useDocumentStatus} from '../../useDocumentStatus';

const PaymentProgress = ({invoice: {amountPaid, total}}) => {
  const {t} = useTranslation();
  const label = t('documents.totals.receivedOfTotal', {
    received: formatRupees(amountPaid),
    total: formatRupees(total),
  });

  return (
    <View style={styles.progress}>
      <ProgressBar
        tone="success"
        label={label}
        fraction={Number(amountPaid) / Number(total)}
      />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
};

/** Leads with the balance while there is one, and otherwise with the total. */
export const StatusCard = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shareDocument = useShareDocument();
  const {pill, dueText, dueTone} = useDocumentStatus(document);
  const figureField = isPositive(document.balance) ? 'balance' : 'total';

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
      {isPositive(document.amountPaid) && (
        <PaymentProgress invoice={document} />
      )}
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
  progress: {gap: spacing.xs},
  cancelled: {textDecorationLine: 'line-through'},
});

import {ActivityIndicator, StyleSheet} from 'react-native';
import {AppText, Card, ProgressBar} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

export const UploadProgress = ({steps: {file, layout, progress}}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const serverPhase = progress.dryRun ? 'checking' : 'saving';
  const phase = progress.fraction < 1 ? 'sending' : serverPhase;
  const label = t(`imports.progress.${phase}`, {
    percent: Math.round(progress.fraction * 100),
    count: layout?.rowCount,
  });

  return (
    <Card style={styles.card}>
      {phase === 'sending' ? (
        <ProgressBar fraction={progress.fraction} label={label} />
      ) : (
        <ActivityIndicator color={colors.primary} aria-label={label} />
      )}
      <AppText variant="section" align="center" aria-live="polite">
        {label}
      </AppText>
      <AppText color="textSecondary" align="center">
        {file.name}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xxl},
});

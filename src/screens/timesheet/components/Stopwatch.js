import {formatStopwatch} from '@kaambahi/domain/time/durations';
import {AppText} from '~components';
import {useElapsedSeconds} from '~hooks/time/useElapsedSeconds';
import {estimateTextWidth, textVariants} from '~theme';

export const Stopwatch = ({timer, color}) => {
  const text = formatStopwatch(useElapsedSeconds(timer.timerStartedAt));
  // Poppins has no tabular digits, so a fixed width keeps the neighbours still.
  const minWidth = estimateTextWidth(text, textVariants.section.fontSize);

  return (
    <AppText role="timer" variant="section" color={color} style={{minWidth}}>
      {text}
    </AppText>
  );
};

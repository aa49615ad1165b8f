import {AppText} from '~components';

// Seven columns leave no room to grow further. The list by day scales fully.
const MAX_FONT_SCALE = 1.2;

export const GridText = props => (
  <AppText
    variant="captionMedium"
    numberOfLines={1}
    adjustsFontSizeToFit
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    {...props}
  />
);

import {
  getBrandPalette,
  getReadableShade,
} from '@kaambahi/domain/organisation/brand';

// The lightest dark-mode background of base.css on which a link stands.
const DARK_CARD = '#1E293B';

/** A stylesheet and not a style element, which the pages' content security policy refuses. */
export const getBrandStylesheetName = brandColor =>
  `brands/${brandColor.slice(1)}`;

/** Overrides the variables of base.css. */
export function renderBrandStylesheet(context, {color}) {
  const {fill, onFill, title, heading} = getBrandPalette({brandColor: color});
  const source = `:root {
  --brand: ${fill};
  --on-brand: ${onFill};
  --highlight: ${fill};
  --on-highlight: ${onFill};
  --highlight-outline: var(--primary);
  --primary: ${title};
  --on-primary: #ffffff;
  --text-on-light: ${heading};
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: ${getReadableShade(color, DARK_CARD)};
    --on-primary: ${DARK_CARD};
  }
}
`;
  return {extension: '.css', bytes: source};
}

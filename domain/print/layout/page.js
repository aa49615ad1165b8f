import {
  BRAND_COLORS,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  PAGE,
  RADIUS,
  resolveColor,
  TEXT,
} from '../theme.js';
import {
  createSpacer,
  layoutColumns,
  layoutRule,
  stackBlocks,
} from './blocks.js';
import {layoutText} from './text.js';

const BAND_HEIGHT = 10;
const FOOTER_TOP = PAGE.height - 44;
const WATERMARK = {size: 84, degrees: -35, opacity: 0.08};

function drawBand(pdf) {
  pdf
    .roundedRect(
      PAGE.margin,
      -BAND_HEIGHT,
      CONTENT_WIDTH,
      2 * BAND_HEIGHT,
      RADIUS.card,
    )
    .fill(resolveColor(pdf, BRAND_COLORS.fill));
}

function drawContent(pdf, blocks) {
  const content = stackBlocks(blocks);
  // Only a single block taller than the page overflows; it is shrunk to fit.
  const scale = Math.min(1, CONTENT_HEIGHT / content.height);
  pdf.save().scale(scale, {origin: [PAGE.margin, PAGE.margin]});
  content.draw(PAGE.margin, PAGE.margin);
  pdf.restore();
}

function drawFooter(pdf, {title, pageNumber, pageCount}) {
  const layoutSide = (text, align) => ({
    left: 0,
    blocks: layoutText(pdf, text, CONTENT_WIDTH, {...TEXT.caption, align}),
  });
  stackBlocks([
    layoutRule(pdf, CONTENT_WIDTH),
    createSpacer(6),
    layoutColumns([
      layoutSide(title, 'left'),
      layoutSide(`Page ${pageNumber} of ${pageCount}`, 'right'),
    ]),
  ]).draw(PAGE.margin, FOOTER_TOP);
}

function drawWatermark(pdf, {label, color}) {
  const style = {...TEXT.title, size: WATERMARK.size, lineHeight: 0, color};
  const [line] = layoutText(pdf, label.toUpperCase(), Infinity, style);
  const [centreX, centreY] = [PAGE.width / 2, PAGE.height / 2];
  pdf
    .save()
    .rotate(WATERMARK.degrees, {origin: [centreX, centreY]})
    .fillOpacity(WATERMARK.opacity);
  line.draw(centreX - line.textWidth / 2, centreY);
  pdf.restore();
}

/** Adds a page with its `blocks`, footer and optional `{label, color}` watermark. */
export function drawPage(pdf, {blocks, watermark, ...footer}) {
  pdf.addPage({size: [PAGE.width, PAGE.height], margin: 0});
  drawBand(pdf);
  drawContent(pdf, blocks);
  drawFooter(pdf, footer);
  if (watermark) {
    drawWatermark(pdf, watermark);
  }
}

import QRCode from 'qrcode';
import {COLORS} from '../theme.js';

/** Lays out a vector QR code, with the `options` of QRCode.create. The caller leaves a light margin around it. */
export function layoutQrCode(pdf, text, size, options) {
  const {modules} = QRCode.create([{data: text, mode: 'byte'}], options);

  function traceRow(row) {
    let start = 0;
    for (let column = 0; column <= modules.size; column += 1) {
      if (column === modules.size || !modules.get(row, column)) {
        if (column > start) {
          pdf.rect(start, row, column - start, 1);
        }
        start = column + 1;
      }
    }
  }

  return {
    height: size,
    draw(x, y) {
      pdf
        .save()
        .translate(x, y)
        .scale(size / modules.size);
      for (let row = 0; row < modules.size; row += 1) {
        traceRow(row);
      }
      // One fill for all modules leaves no seams between them.
      pdf.fill(COLORS.text).restore();
    },
  };
}

export const getExportFileName = (date, subject = 'export') =>
  `kaambahi-${subject}-${date}.zip`;

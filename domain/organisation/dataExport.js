export const getExportFileName = date => `kaambahi-export-${date}.zip`;

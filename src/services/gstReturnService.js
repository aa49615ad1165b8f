import {getReturnFileName, toPeriodParams} from '@kaambahi/domain/gst/periods';

const DOWNLOADS = {
  json: {path: '/gst/gstr1', type: 'application/json'},
  zip: {path: '/gst/gstr1/csv', type: 'application/zip'},
};

export const createGstReturnService = http => ({
  getSummary: period => http.get('/gst/gstr1/summary', toPeriodParams(period)),

  getStatus: period => http.get('/gst/gstr1/status', toPeriodParams(period)),

  listFiledMonths: () => http.get('/gst/filed-months'),

  download: async (period, format) => ({
    name: getReturnFileName(period, format),
    type: DOWNLOADS[format].type,
    bytes: await http.getBytes(DOWNLOADS[format].path, toPeriodParams(period)),
  }),

  supplyCodes: codes => http.post('/gst/gstr1/codes', {codes}),

  markFiled: (period, expectedRevision) =>
    http.post('/gst/gstr1/file', {...toPeriodParams(period), expectedRevision}),

  unlock: (period, reason) =>
    http.post('/gst/gstr1/unlock', {...toPeriodParams(period), reason}),
});

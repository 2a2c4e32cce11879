import type * as Xlsx from './read-xlsx';

export * from './cells';
export { readingsOfCsv, toCsv } from './csv';
export { toXlsx, XLSX_MIME } from './write-xlsx';

export const readingsOfXlsx: typeof Xlsx.readingsOfXlsx = async (...args) =>
  (await import('./read-xlsx')).readingsOfXlsx(...args);

export { importFile, importPriceList } from './from-disk';
export { registerImporting } from './routes';

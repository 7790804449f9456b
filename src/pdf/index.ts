export { PageRangeField } from './components/PageRangeField';
export { PageSizeCards } from './components/PageSizeCards';
export { SearchableSwitch } from './components/SearchableSwitch';
export { SplitChoice } from './components/SplitChoice';
export {
  createPdfPageRequest,
  DPI_RANGE,
  QUALITY_RANGE,
} from './domain/pageExport';
export type * from './types';

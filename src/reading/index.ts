export { detectLanguage } from './domain/text-recognition/detectLanguage';
export { extractPageFields } from './domain/page-fields/extractPageFields';
export { parseTypedFieldValue } from './domain/page-fields/parseTypedFieldValue';
export { useDateOrder } from './hooks/useDateOrder';
export { useRecognizer } from './hooks/useRecognizer';
export type * from './types';

export { RotatedThumbnail } from './components/RotatedThumbnail';
export { RowThumbnail } from './components/RowThumbnail';
export { Thumbnail } from './components/Thumbnail';
export { createPhotoRequest } from './domain/photoRequest';
export type * from './types';

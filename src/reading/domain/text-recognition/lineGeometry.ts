import type { TextBlock } from '@/services/types';

export const getLeft = ({ box }: TextBlock) => box[0];
export const getTop = ({ box }: TextBlock) => box[1];
export const getWidth = ({ box }: TextBlock) => box[2];
export const getHeight = ({ box }: TextBlock) => box[3];
export const getRight = ({ box }: TextBlock) => box[0] + box[2];
export const getBottom = ({ box }: TextBlock) => box[1] + box[3];
export const getCenterY = ({ box }: TextBlock) => box[1] + box[3] / 2;

import type { ComponentType } from 'react';

import type { IconName } from '@/components';
import type { Tone } from '@/design-system';
import type { BlockType } from '@/naming/types';

import type { BlockEditorProps } from '../types';
import { CounterEditor } from './editors/CounterEditor';
import { DateTakenEditor } from './editors/DateTakenEditor';
import { FallbackEditor } from './editors/FallbackEditor';
import { ListEditor } from './editors/ListEditor';
import { OriginalNameEditor } from './editors/OriginalNameEditor';
import { PageDateEditor } from './editors/PageDateEditor';
import { PixelSizeEditor } from './editors/PixelSizeEditor';
import { SeparatorEditor } from './editors/SeparatorEditor';
import { TextEditor } from './editors/TextEditor';

interface BlockAppearance<Type extends BlockType> {
  icon: IconName;
  tone: Tone;
  Editor: ComponentType<BlockEditorProps<Type>>;
}

const BLOCK_APPEARANCES: { [Type in BlockType]: BlockAppearance<Type> } = {
  text: { icon: 'text-outline', tone: 'accent', Editor: TextEditor },
  separator: {
    icon: 'remove-outline',
    tone: 'default',
    Editor: SeparatorEditor,
  },
  counter: { icon: 'list-outline', tone: 'success', Editor: CounterEditor },
  original: { icon: 'image-outline', tone: 'note', Editor: OriginalNameEditor },
  dateTaken: {
    icon: 'calendar-outline',
    tone: 'note',
    Editor: DateTakenEditor,
  },
  list: { icon: 'albums-outline', tone: 'accent', Editor: ListEditor },
  camera: { icon: 'camera-outline', tone: 'accent', Editor: FallbackEditor },
  pixelSize: {
    icon: 'resize-outline',
    tone: 'success',
    Editor: PixelSizeEditor,
  },
  pageDate: { icon: 'today-outline', tone: 'note', Editor: PageDateEditor },
  pageTitle: {
    icon: 'storefront-outline',
    tone: 'accent',
    Editor: FallbackEditor,
  },
  pageTotal: {
    icon: 'receipt-outline',
    tone: 'success',
    Editor: FallbackEditor,
  },
};

export function getBlockAppearance<Type extends BlockType>(
  type: Type,
): BlockAppearance<Type> {
  return BLOCK_APPEARANCES[type];
}

import type { IconName } from '@/components';
import type { ToolId } from '@/history';

export const TOOLS: Record<
  ToolId,
  { title: string; description: string; icon: IconName }
> = {
  rename: {
    title: 'Batch Rename',
    description:
      'Build a rule, check every name, save copies. Your originals never change.',
    icon: 'pricetag-outline',
  },
  scanner: {
    title: 'Scanner',
    description: 'Paper to file',
    icon: 'scan-outline',
  },
  ocr: { title: 'OCR', description: 'Copy its text', icon: 'text-outline' },
  imageToPdf: {
    title: 'Image to PDF',
    description: 'Combine pages',
    icon: 'document-outline',
  },
  pdfToImage: {
    title: 'PDF to Image',
    description: 'Export pages',
    icon: 'images-outline',
  },
  organizePdf: {
    title: 'Organize PDF',
    description: 'Merge and split',
    icon: 'layers-outline',
  },
  utilities: {
    title: 'Utilities',
    description: 'Text and web',
    icon: 'construct-outline',
  },
};

export { PdfToImageScreen } from './components/PdfToImageScreen';

export { OcrScreen } from './components/OcrScreen';

export { ImageToPdfScreen } from './components/ImageToPdfScreen';

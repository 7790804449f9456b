export { RenamePreviewScreen } from './components/RenamePreviewScreen';
export { RenameProvider } from './components/RenameProvider';
export { RenameResultScreen } from './components/RenameResultScreen';
export { RenameRuleScreen } from './components/RenameRuleScreen';
export { SelectPhotosScreen } from './components/SelectPhotosScreen';

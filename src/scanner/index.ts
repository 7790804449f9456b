export { CameraScreen } from './components/camera/CameraScreen';
export { CropScreen } from './components/crop/CropScreen';
export { ScanExportScreen } from './components/export/ScanExportScreen';
export { ScanResultScreen } from './components/export/ScanResultScreen';
export { ScanRuleScreen } from './components/export/ScanRuleScreen';
export { PageListScreen } from './components/pages/PageListScreen';
export { ScanProvider } from './components/ScanProvider';

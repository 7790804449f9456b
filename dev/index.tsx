import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createBrowserServices } from './services';

async function startPreview(): Promise<void> {
  // The Skia module reads CanvasKit while it is evaluated.
  await LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` });
  const { Skia } = await import('@shopify/react-native-skia');
  const services = createBrowserServices(Skia);
  registerRootComponent(() => <App services={services} />);
}

startPreview();

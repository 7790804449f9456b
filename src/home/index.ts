export { HubScreen } from './components/HubScreen';

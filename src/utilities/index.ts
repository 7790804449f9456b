export { UtilityListScreen } from './components/UtilityListScreen';
export { UtilityScreen } from './components/UtilityScreen';

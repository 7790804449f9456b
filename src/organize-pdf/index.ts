export { OrganizePdfScreen } from './components/OrganizePdfScreen';

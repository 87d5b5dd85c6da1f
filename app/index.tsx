export { StartRedirect as default } from '../src/components/navigation/StartRedirect';

export { AccountLayout as default } from '../../src/components/navigation/AccountLayout';

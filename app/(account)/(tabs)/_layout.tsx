export { TabLayout as default } from '../../../src/components/navigation/TabLayout';

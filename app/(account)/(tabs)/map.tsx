export { MapScreen as default } from '../../../src/screens/map/MapScreen';

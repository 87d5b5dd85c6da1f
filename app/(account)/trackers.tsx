export { TrackersScreen as default } from '../../src/screens/office/TrackersScreen';

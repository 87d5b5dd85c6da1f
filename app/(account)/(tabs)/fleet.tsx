export { FleetScreen as default } from '../../../src/screens/fleet/FleetScreen';

export { VehicleScreen as default } from '../../../src/screens/fleet/VehicleDetail';

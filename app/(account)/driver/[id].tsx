export { DriverScreen as default } from '../../../src/screens/drivers/DriverDetail';

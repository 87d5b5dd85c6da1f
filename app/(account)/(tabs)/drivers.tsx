export { DriversScreen as default } from '../../../src/screens/drivers/DriversScreen';

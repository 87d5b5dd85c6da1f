export { RewardsScreen as default } from '../../../src/screens/rewards/RewardsScreen';

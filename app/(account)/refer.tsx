export { ReferralScreen as default } from '../../src/screens/rewards/ReferralScreen';

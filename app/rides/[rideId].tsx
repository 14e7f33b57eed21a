export { RideDetailScreen as default } from '../../src/screens/RideDetailScreen';

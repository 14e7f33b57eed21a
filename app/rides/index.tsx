export { RidesScreen as default } from '../../src/screens/RidesScreen';

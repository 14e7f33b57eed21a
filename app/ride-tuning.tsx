export { RideTuningScreen as default } from '../src/screens/RideTuningScreen';

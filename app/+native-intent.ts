export { filterDeepLink as redirectSystemPath } from '../src/utils/deepLinks';

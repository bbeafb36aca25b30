export { noPush as push } from './pushInterface';

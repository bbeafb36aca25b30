export { push } from './fakePush';

export { rotateSecret } from './rotate';

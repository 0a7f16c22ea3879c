import 'tsx/cjs';

export { default } from '../apps/mobile/app.config';

export { buildServer as default } from '../../dev/runner/server';

import { startPreview } from '../e2e/start-preview';

export default () => startPreview({ hasDemoData: true });

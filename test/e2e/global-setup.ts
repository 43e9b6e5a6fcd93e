import { startPreview } from './start-preview';

export default () => startPreview({ hasDemoData: false });

import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Pill } from './Pill';

/** Marks a record with a write that has not reached the server. */
export function QueuedPill() {
  return <Pill label="Queued" icon={CloudUpload} />;
}

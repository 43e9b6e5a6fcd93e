import { describeError, type ErrorMessages } from '@/services/api/describeError';

import { Banner } from './Banner';

/** Explains a failed action. Renders nothing while there is no error. */
export function ErrorBanner({ error, messages }: { error: unknown; messages?: ErrorMessages }) {
  return error ? <Banner tone="danger" message={describeError(error, messages)} /> : null;
}

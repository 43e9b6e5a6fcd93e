import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { OnlineButtonBar } from '@/components/ui/OnlineButtonBar';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { useLookups } from '@/hooks/useLookups';
import { formatCount } from '@/lib/format/numbers';
import { noteSchema } from '@/lib/tickets/ticketSchemas';
import type { Claim, DecideClaimsRequest } from '@/types/api';

import { amountSchema } from '../data/amountSchema';
import { useDecideClaims } from '../data/claimQueries';

const errorMessages = {
  invalid_transition: 'Someone has already decided a claim, so nothing was changed.',
  too_many_items: 'You can decide up to 500 claims at a time.',
};

export function isUndecided({ status }: Claim): boolean {
  return status === 'flagged' || status === 'accepted';
}

/** The decisions that are open to one or several undecided claims. */
export function ClaimActions({ claims, onDecided }: { claims: Claim[]; onDecided?: () => void }) {
  const { currency } = useLookups().organisation;
  const decideClaims = useDecideClaims();
  const [openDialog, setOpenDialog] = useState<'reject' | 'recover'>();
  const flaggedClaims = claims.filter(({ status }) => status === 'flagged');

  async function submitDecision(
    decidedClaims: Claim[],
    decision: Omit<DecideClaimsRequest, 'claim_ids'>,
  ): Promise<void> {
    await decideClaims({ ...decision, claim_ids: decidedClaims.map(({ id }) => id) });
    onDecided?.();
  }
  const acceptance = useMutation({ mutationFn: () => submitDecision(flaggedClaims, { status: 'accepted' }) });

  return (
    <>
      <ErrorBanner error={acceptance.error} messages={errorMessages} />
      <OnlineButtonBar>
        <Button
          label="Reject"
          variant="secondary"
          disabled={claims.length === 0}
          onPress={() => setOpenDialog('reject')}
        />
        {claims.length === 1 && flaggedClaims.length === 0 ? (
          <Button label="Mark recovered" onPress={() => setOpenDialog('recover')} />
        ) : (
          <Button
            label="Accept"
            disabled={flaggedClaims.length === 0}
            isLoading={acceptance.isPending}
            onPress={acceptance.mutate}
          />
        )}
      </OnlineButtonBar>
      {openDialog === 'reject' && (
        <TextPromptDialog
          title={`Reject ${formatCount(claims.length, 'claim')}?`}
          field={{ label: 'Reason', placeholder: 'For example, vehicle damage', multiline: true }}
          schema={noteSchema.min(1, 'Give a reason.')}
          submitLabel={`Reject ${formatCount(claims.length, 'claim')}`}
          isDestructive
          errorMessages={errorMessages}
          onSubmit={(reason) => submitDecision(claims, { status: 'rejected', reason })}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
      {openDialog === 'recover' && (
        <TextPromptDialog
          title="Money recovered"
          subtitle="The credit, refund or value of the replacement."
          field={{ label: 'Amount', inputMode: 'decimal', suffix: currency }}
          schema={amountSchema}
          submitLabel="Save amount"
          errorMessages={errorMessages}
          onSubmit={(amount) => submitDecision(claims, { status: 'recovered', amount })}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
    </>
  );
}

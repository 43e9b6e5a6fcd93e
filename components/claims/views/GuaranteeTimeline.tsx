import { differenceInCalendarDays, differenceInMonths, parseISO } from 'date-fns';

import { DetailGrid } from '@/components/ui/DetailGrid';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format/dates';
import type { Component } from '@/types/api';

/** How far into its guarantee a component was on faultDate. */
export function GuaranteeTimeline({ component, faultDate }: { component: Component; faultDate: string }) {
  const { installed_on, guarantee_ends_on, guarantee_months } = component;
  if (!installed_on || !guarantee_ends_on) {
    return null;
  }
  const countDaysSinceInstall = (date: string) =>
    differenceInCalendarDays(parseISO(date), parseISO(installed_on));
  const usedFraction = countDaysSinceInstall(faultDate) / countDaysSinceInstall(guarantee_ends_on);
  const monthNumber = Math.max(differenceInMonths(parseISO(faultDate), parseISO(installed_on)), 0) + 1;

  return (
    <Section title="Guarantee" gap="sm">
      <Text>{`The fault came in month ${monthNumber} of ${guarantee_months}.`}</Text>
      <ProgressBar
        label="Guarantee used at the time of the fault"
        fraction={Math.min(Math.max(usedFraction, 0), 1)}
      />
      <DetailGrid
        details={[
          { label: 'Installed', value: formatDate(installed_on) },
          { label: 'Fault reported', value: formatDate(faultDate) },
          { label: 'Guarantee ends', value: formatDate(guarantee_ends_on) },
        ]}
      />
    </Section>
  );
}

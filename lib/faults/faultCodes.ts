import type { FaultCode } from '@/types/api';

/** The built-in cable fault code is raised only by creating a cable fault. */
export function isFaultCodeReportable({ hidden, is_cable_fault }: FaultCode): boolean {
  return !hidden && !is_cable_fault;
}

import type {
  AssetStatus,
  CableFaultStatus,
  ClaimStatus,
  FaultSource,
  FaultStatus,
  FieldKind,
  Priority,
  Role,
  StandardFieldKey,
  TicketStatus,
} from '@/types/api';

export const assetStatusLabels: Record<AssetStatus, string> = {
  ok: 'OK',
  faulty: 'Faulty',
  in_work: 'In work',
  removed: 'Removed',
};

export const faultStatusLabels: Record<FaultStatus, string> = {
  open: 'Open',
  ticketed: 'Ticketed',
  fixed: 'Fixed',
  cancelled: 'Cancelled',
};

export const faultSourceLabels: Record<FaultSource, string> = {
  staff: 'Staff report',
  public: 'Public report',
  inspection: 'Inspection',
};

export const ticketStatusLabels: Record<TicketStatus, string> = {
  new: 'Unassigned',
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const priorityLabels: Record<Priority, string> = { p1: 'P1', p2: 'P2', p3: 'P3' };

export const responseTimeLabels: Record<Priority, string> = { p1: '2 hours', p2: '3 days', p3: '28 days' };

export const cableFaultStatusLabels: Record<CableFaultStatus, string> = {
  reported: 'Reported',
  located: 'Located',
  repaired: 'Repaired',
  closed: 'Closed',
};

export const claimStatusLabels: Record<ClaimStatus, string> = {
  flagged: 'Flagged',
  accepted: 'Accepted',
  recovered: 'Recovered',
  rejected: 'Rejected',
};

export const roleLabels: Record<Role, string> = {
  admin: 'Administrator',
  supervisor: 'Supervisor',
  operative: 'Operative',
  clerk: 'Clerk',
};

export const fieldKindLabels: Record<FieldKind, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  choice: 'Choice',
  bool: 'Yes or no',
};

export const standardFieldLabels: Record<StandardFieldKey, string> = {
  reference: 'Reference',
  street: 'Street',
  location_description: 'Location',
  position: 'Position',
  circuit_id: 'Circuit',
  component: 'Component',
  lantern_wattage_w: 'Lantern wattage',
  lantern_make: 'Lantern make',
  lantern_supplier: 'Lantern supplier',
  lantern_installed_on: 'Lantern install date',
  lantern_guarantee_months: 'Lantern guarantee months',
};

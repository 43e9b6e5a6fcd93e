import logins from '@/dev/demo/logins.json';
import type { RecordSet } from '@/lib/writes/recordSet';
import type { ApiError } from '@/services/api/errors';
import type {
  AssetType,
  BulkBatch,
  CableFault,
  Claim,
  CreateAssetTypeRequest,
  CreateUserRequest,
  FaultCode,
  FieldValue,
  LiveEvent,
  Organisation,
  Priority,
  Role,
  SavedReport,
  TileArchive,
  User,
} from '@/types/api';

export interface StoredUser extends User {
  password: string;
  /** Incrementing it revokes the user's tokens. */
  tokenVersion: number;
  isRemoved: boolean;
}

export type StoredCableFault = Omit<CableFault, 'assets' | 'asset_count' | 'street' | 'tickets'>;

export type StoredClaim = Omit<Claim, 'asset' | 'component' | 'fault'> & { assetId: string };

/** One value of an asset or, with componentId, of one of its lanterns. */
export interface StoredValue {
  assetId: string;
  componentId?: string;
  value: FieldValue;
}

export interface StoredBulkBatch {
  batch: BulkBatch;
  priorValues: StoredValue[];
  resultingVersions: Map<string, number>;
}

/** The data of one organisation. An asset holds its whole history, which includes its faults. */
export interface ApiState extends RecordSet {
  organisation: Organisation;
  users: StoredUser[];
  asset_types: AssetType[];
  fault_codes: FaultCode[];
  tileArchive?: TileArchive;
  cableFaults: StoredCableFault[];
  claims: StoredClaim[];
  savedReports: SavedReport[];
  bulkBatches: StoredBulkBatch[];
  photoUrisById: Map<string, string>;
  /** The first result of each write, by user id and device_created_id. */
  writeResults: Map<string, { value: unknown } | { error: ApiError }>;
  counters: { id: number; fault: number; ticket: number; cableFault: number };
  eventListeners: Set<(event: LiveEvent) => void>;
}

const starterFaultCodes: [code: string, label: string, priority: Priority][] = [
  ['OUT', 'Lamp out', 'p2'],
  ['FLK', 'Flickering', 'p2'],
  ['DAY', 'On during the day', 'p3'],
  ['DIM', 'Dim light', 'p3'],
  ['DMG', 'Damaged', 'p2'],
  ['DOOR', 'Door missing', 'p1'],
  ['DOWN', 'Knocked down', 'p1'],
  ['CABLE', 'Cable fault', 'p2'],
];

/** A new organisation with the starter fault codes and the user <role>@lampwright.test for each role. */
export function createState(): ApiState {
  const state: ApiState = {
    organisation: {
      id: formatId(0),
      name: 'Camden Street Lighting',
      default_centre: { lat: 51.539, lng: -0.1426 },
      annual_burning_hours: 4100,
      currency: 'GBP',
      time_zone: 'Europe/London',
    },
    users: [],
    asset_types: [],
    fault_codes: [],
    assets: new Map(),
    tickets: new Map(),
    faultIdsByDuplicateId: new Map(),
    cableFaults: [],
    claims: [],
    savedReports: [],
    bulkBatches: [],
    photoUrisById: new Map(),
    writeResults: new Map(),
    counters: { id: 0, fault: 0, ticket: 0, cableFault: 0 },
    eventListeners: new Set(),
  };
  for (const { email, display_name, role } of logins.users) {
    if (email === `${role}@lampwright.test`) {
      addUser(state, { email, display_name, role: role as Role, password: logins.password });
    }
  }
  state.fault_codes = starterFaultCodes.map(([code, label, default_priority]) => ({
    id: createId(state),
    code,
    label,
    default_priority,
    check_guarantees: code !== 'CABLE',
    is_cable_fault: code === 'CABLE',
    hidden: false,
  }));
  return state;
}

/** Ids are sequential, so a page reload recreates the same records under the same ids. */
export function createId(state: ApiState): string {
  return formatId(++state.counters.id);
}

function formatId(sequenceNumber: number): string {
  return `00000000-0000-4000-a000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function addUser(state: ApiState, request: CreateUserRequest): StoredUser {
  const id = createId(state);
  const user = {
    ...request,
    id,
    org_id: state.organisation.id,
    active: true,
    tokenVersion: 0,
    isRemoved: false,
  };
  state.users.push(user);
  return user;
}

export function addAssetType(state: ApiState, request: CreateAssetTypeRequest): AssetType {
  const assetType: AssetType = {
    id: createId(state),
    name: request.name.trim(),
    icon: request.icon ?? 'column',
    default_fault_code_id: request.default_fault_code_id ?? state.fault_codes[0].id,
    is_lighting: request.is_lighting ?? !request.is_feeder_pillar,
    is_feeder_pillar: request.is_feeder_pillar ?? false,
    fields: [],
  };
  state.asset_types.push(assetType);
  return assetType;
}

import { assetExportRoutes } from './assetExport';
import { assetListRoutes } from './assetLists';
import { assetRoutes } from './assets';
import { assetTypeRoutes } from './assetTypes';
import { authRoutes } from './auth';
import { bulkRoutes } from './bulk';
import { cableFaultRoutes } from './cableFaults';
import { claimRoutes } from './claims';
import { faultCodeRoutes } from './faultCodes';
import { faultRoutes } from './faults';
import { fieldRoutes } from './fields';
import { lookupRoutes } from './lookups';
import { organisationRoutes } from './organisation';
import { photoRoutes } from './photos';
import { reportRoutes } from './reports/reportRoutes';
import type { Route } from './router';
import { syncRoutes } from './sync';
import { ticketCreationRoutes } from './ticketCreation';
import { ticketRoutes } from './tickets';
import { unsupportedRoutes } from './unsupported';
import { userRoutes } from './users';

export const routes: Route[] = [
  ...assetExportRoutes,
  ...assetListRoutes,
  ...assetRoutes,
  ...assetTypeRoutes,
  ...authRoutes,
  ...bulkRoutes,
  ...cableFaultRoutes,
  ...claimRoutes,
  ...faultCodeRoutes,
  ...faultRoutes,
  ...fieldRoutes,
  ...lookupRoutes,
  ...organisationRoutes,
  ...photoRoutes,
  ...reportRoutes,
  ...syncRoutes,
  ...ticketCreationRoutes,
  ...ticketRoutes,
  ...unsupportedRoutes,
  ...userRoutes,
];

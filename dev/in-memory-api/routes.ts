import { assetListRoutes } from './assetLists';
import { assetRoutes } from './assets';
import { authRoutes } from './auth';
import { cableFaultRoutes } from './cableFaults';
import { claimRoutes } from './claims';
import { faultRoutes } from './faults';
import { lookupRoutes } from './lookups';
import { photoRoutes } from './photos';
import type { Route } from './router';
import { syncRoutes } from './sync';
import { ticketCreationRoutes } from './ticketCreation';
import { ticketRoutes } from './tickets';
import { unsupportedRoutes } from './unsupported';

export const routes: Route[] = [
  ...assetListRoutes,
  ...assetRoutes,
  ...authRoutes,
  ...cableFaultRoutes,
  ...claimRoutes,
  ...faultRoutes,
  ...lookupRoutes,
  ...photoRoutes,
  ...syncRoutes,
  ...ticketCreationRoutes,
  ...ticketRoutes,
  ...unsupportedRoutes,
];

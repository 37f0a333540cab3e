import { Router } from 'express';
import * as entitlementController from '../controllers/entitlement.controller.ts';
import { limitByAddress } from '../middleware/rateLimit.middleware.ts';

export const entitlementRoutes = Router();

entitlementRoutes.get('/entitlement', entitlementController.getEntitlement);
entitlementRoutes.post(
  '/entitlement/verify',
  limitByAddress('receiptsPerAddress'),
  entitlementController.verifyReceipt,
);
entitlementRoutes.post('/entitlement/apple/notifications', entitlementController.receiveAppleNotification);

import { Router } from 'express';
import * as scanController from '../controllers/scan.controller.ts';

export const scanRoutes = Router();

scanRoutes.post('/scan', scanController.createScan);

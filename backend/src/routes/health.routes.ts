import { Router } from 'express';
import * as healthController from '../controllers/health.controller.ts';

export const healthRoutes = Router();

healthRoutes.get('/health', healthController.checkHealth);

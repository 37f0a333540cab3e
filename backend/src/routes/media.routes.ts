import { Router } from 'express';
import * as mediaController from '../controllers/media.controller.ts';

export const mediaRoutes = Router();

mediaRoutes.post('/media', mediaController.uploadPhoto);
mediaRoutes.get('/media/:key', mediaController.downloadPhoto);

import { Router } from 'express';
import * as catalogController from '../controllers/catalog.controller.ts';

export const catalogRoutes = Router();

catalogRoutes.get('/catalog/version', catalogController.getVersion);
catalogRoutes.get('/catalog/download', catalogController.downloadRecords);
catalogRoutes.get('/catalog/thumbnails', catalogController.downloadThumbnails);
catalogRoutes.get('/catalog/images/:key', catalogController.downloadImage);

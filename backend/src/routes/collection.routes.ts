import compression from 'compression';
import { Router } from 'express';
import * as collectionController from '../controllers/collection.controller.ts';

export const collectionRoutes = Router();

collectionRoutes.get('/collection', compression(), collectionController.listChanges);
collectionRoutes.put('/collection/:id', collectionController.putItem);
collectionRoutes.post('/collection/batch', compression(), collectionController.putBatch);

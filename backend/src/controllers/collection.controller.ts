import { collectionBatchSchema, collectionItemPayloadSchema, collectionQuerySchema } from '@lapidex/domain';
import type { Request, Response } from 'express';
import { requireSession } from '../requests/caller.ts';
import { parseInput } from '../requests/input.ts';
import * as collectionService from '../services/collection.service.ts';
import { ApiError } from '../utils/apiError.ts';

export async function listChanges(request: Request, response: Response): Promise<void> {
  const { userId } = await requireSession(request);
  const { since } = parseInput(collectionQuerySchema, request.query);
  response.json(
    await collectionService.listChanges(request.dependencies, userId, since ? new Date(since) : undefined),
  );
}

export async function putItem(request: Request<{ id: string }>, response: Response): Promise<void> {
  const { userId } = await requireSession(request);
  const item = parseInput(collectionItemPayloadSchema, request.body);
  if (item.id !== request.params.id.toLowerCase()) {
    throw new ApiError('invalid_request', 'The id in the body differs from the id in the path.', {
      field: 'id',
    });
  }
  const [winningItem] = await collectionService.putItems(request.dependencies, userId, [item]);
  response.json(winningItem);
}

export async function putBatch(request: Request, response: Response): Promise<void> {
  const { userId } = await requireSession(request);
  const { items } = parseInput(collectionBatchSchema, request.body);
  response.json({ items: await collectionService.putItems(request.dependencies, userId, items) });
}

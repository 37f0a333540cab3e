import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.ts';

declare module 'express-serve-static-core' {
  interface Request {
    dependencies: Dependencies;
  }
}

export function attachDependencies(dependencies: Dependencies): RequestHandler {
  return (request, _response, next) => {
    request.dependencies = dependencies;
    next();
  };
}

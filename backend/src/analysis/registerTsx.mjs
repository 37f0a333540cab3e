// Lets a worker thread import TypeScript. On Node 20, `--import tsx` only affects the main thread.
import { register } from 'tsx/esm/api';

register();

import '@tensorflow/tfjs-backend-wasm';
import tf from '@tensorflow/tfjs';

await tf.setBackend('wasm');

export { tf };

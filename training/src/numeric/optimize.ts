import { createRandomSource, createShuffledCopy } from '../random.ts';
import { tf } from './tensorflow.ts';

const BATCH_SIZE = 256;

export interface Schedule {
  epochCount: number;
  learningRate: number;
  weightDecay: number;
}

/** Adam with a settable learning rate. */
class ScheduledAdam extends tf.AdamOptimizer {
  constructor() {
    super(0, 0.9, 0.999, 1e-8);
  }

  setLearningRate(learningRate: number): void {
    this.learningRate = learningRate;
  }
}

/** Minimizes `computeLoss` over shuffled batches of `examples`, with AdamW and a cosine learning rate decay. */
export function minimizeLoss<Example>(
  examples: readonly Example[],
  variables: tf.Variable[],
  computeLoss: (batch: Example[]) => tf.Scalar,
  schedule: Schedule,
): void {
  const random = createRandomSource('batches');
  const optimizer = new ScheduledAdam();
  for (let epoch = 0; epoch < schedule.epochCount; epoch++) {
    const shuffledExamples = createShuffledCopy(examples, random);
    for (let offset = 0; offset < examples.length; offset += BATCH_SIZE) {
      const progress = (epoch + offset / examples.length) / schedule.epochCount;
      const learningRate = (schedule.learningRate * (1 + Math.cos(Math.PI * progress))) / 2;
      optimizer.setLearningRate(learningRate);
      tf.tidy(() => {
        optimizer.minimize(
          () => computeLoss(shuffledExamples.slice(offset, offset + BATCH_SIZE)),
          false,
          variables,
        );
        for (const variable of variables)
          variable.assign(tf.mul(variable, 1 - learningRate * schedule.weightDecay));
      });
    }
  }
  optimizer.dispose();
}

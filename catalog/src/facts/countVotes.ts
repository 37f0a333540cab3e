import type { FactSource } from '@lapidex/domain';
import { maxBy } from 'es-toolkit';

export interface Vote<Value> {
  source: FactSource;
  value: Value;
  /** Set for a density that is calculated from the crystal structure. */
  isCalculated?: true;
}

interface VoteResult<Value> {
  votes: Vote<Value>[];
  winner: Vote<Value>;
  isUnanimous: boolean;
  hasMajority: boolean;
}

/** Selects the vote that agrees with the most others; the earliest wins a tie. Returns undefined without votes. */
export function countVotes<Value>(
  votes: Vote<Value>[],
  isSameValue: (first: Value, second: Value) => boolean,
): VoteResult<Value> | undefined {
  const countSupport = ({ value }: Vote<Value>): number =>
    votes.filter((vote) => isSameValue(vote.value, value)).length;
  const winner = maxBy(votes, countSupport);
  if (!winner) return undefined;
  const supportCount = countSupport(winner);
  return {
    votes,
    winner,
    isUnanimous: supportCount === votes.length,
    hasMajority: supportCount > votes.length / 2,
  };
}

import { type Certainty, TRAITS } from '@lapidex/domain';
import type { ReactElement } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { openComparison } from '@/components/stone/openComparison';
import { StaggeredFadeIn } from '@/components/ui/StaggeredFadeIn';
import { MatchCard } from './MatchCard';
import type { ScanResult } from './useScanResult';

const TOP_MATCH_OVERLINES: Record<Certainty, string> = {
  'best-lead': 'Best lead',
  several: 'Closest so far',
};

interface MatchListProps {
  result: ScanResult;
  chosenStoneId: string | null;
  certainty: Certainty;
}

/** The ranked matches, which appear one by one after the trait chips and slide when they are re-ranked. */
export function MatchList({
  result: { matches, chooseStone },
  chosenStoneId,
  certainty,
}: MatchListProps): ReactElement[] {
  return matches.map((match, index) => {
    const isChosen = match.stoneId === chosenStoneId;
    return (
      <Animated.View key={match.stoneId} layout={LinearTransition}>
        <StaggeredFadeIn index={TRAITS.length + index}>
          <MatchCard
            match={match}
            isChosen={isChosen}
            onChoose={() => chooseStone(isChosen ? null : match.stoneId)}
            overline={index === 0 ? TOP_MATCH_OVERLINES[certainty] : undefined}
            onCompare={index === 0 ? undefined : () => openComparison(matches[0].stoneId, match.stoneId)}
          />
        </StaggeredFadeIn>
      </Animated.View>
    );
  });
}

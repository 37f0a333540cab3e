import { findLookalikeTip, findQuickestTest } from '@lapidex/domain';
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { StonePair } from './ComparedStones';
import { QuickestTestCard } from './QuickestTestCard';

/** How to tell the stones apart: the quickest home test, and the catalog's tip when they are look-alikes. */
export function ComparisonAdvice({ stones }: { stones: StonePair }): ReactElement {
  const question = findQuickestTest(...stones);
  const lookalikeTip = findLookalikeTip(...stones);
  if (question === null && lookalikeTip === null) {
    return (
      <Banner
        icon={Eye}
        tone="secondary"
        title="No quick, safe test"
        message="Go by the details below to tell these two apart."
      />
    );
  }
  return (
    <>
      {question !== null && <QuickestTestCard question={question} stones={stones} />}
      {lookalikeTip !== null && (
        <Banner icon={Lightbulb} tone="secondary" title="Field tip" message={lookalikeTip} />
      )}
    </>
  );
}

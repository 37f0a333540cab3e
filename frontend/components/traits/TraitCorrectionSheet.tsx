import { correctTrait, type ObservedTraits, type Trait, type TraitSelection } from '@lapidex/domain';
import { type ReactElement, useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { formatTraitValue, TRAIT_PROMPTS } from './traitOptions';
import { TraitPicker } from './TraitPicker';

interface TraitCorrectionSheetProps {
  trait: Trait;
  observed: ObservedTraits;
  onCorrect: (observed: ObservedTraits) => void;
  onClose: () => void;
}

export function TraitCorrectionSheet({
  trait,
  observed,
  onCorrect,
  onClose,
}: TraitCorrectionSheetProps): ReactElement {
  const [selection, setSelection] = useState<TraitSelection>(observed);

  function applySelection(finalSelection: TraitSelection): void {
    const hasChanged = formatTraitValue(finalSelection, trait) !== formatTraitValue(observed, trait);
    if (hasChanged) onCorrect(correctTrait(observed, trait, { ...observed, ...finalSelection }[trait]));
    onClose();
  }

  // Color takes up to two taps and a confirmation. Any other trait applies on the first tap.
  const needsConfirmation = trait === 'color';
  return (
    <BottomSheet title={TRAIT_PROMPTS[trait]} onClose={onClose}>
      <ScreenScrollView bottomPadding={needsConfirmation ? 12 : undefined}>
        <TraitPicker
          trait={trait}
          selection={selection}
          onChange={needsConfirmation ? setSelection : applySelection}
        />
      </ScreenScrollView>
      {needsConfirmation && (
        <ScreenFooter>
          <Button label="Update matches" onPress={() => applySelection(selection)} />
        </ScreenFooter>
      )}
    </BottomSheet>
  );
}

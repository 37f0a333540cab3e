import type { ObservedTraits, Trait } from '@lapidex/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ColorSwatch } from '@/components/stone/ColorSwatch';
import { formatTraitValue } from '@/components/traits/traitOptions';
import { Chip } from '@/components/ui/Chip';
import { TRAIT_TERMS } from '@/constants/traitTerms';
import { formatPercentage } from '@/utils/format';

interface TraitChipProps {
  trait: Trait;
  observed: ObservedTraits;
  onPress: () => void;
}

/** A measured trait shows its confidence, a trait that the user set a pencil, and a skipped trait a plus. */
export function TraitChip({ trait, observed, onPress }: TraitChipProps): ReactElement {
  const traitLabel = TRAIT_TERMS[trait].label;
  const valueLabel = formatTraitValue(observed, trait);
  if (!valueLabel)
    return (
      <Chip label={traitLabel} accessibilityLabel={`Add ${trait}`} trailingIcon={Plus} onPress={onPress} />
    );

  const measurement = observed.measurements[trait];
  const confidence = measurement && formatPercentage(measurement.confidence);
  return (
    <Chip
      label={valueLabel}
      detail={confidence}
      leading={trait === 'color' && <ColorSwatch color={observed.color[0]} size={12} />}
      trailingIcon={measurement ? undefined : Pencil}
      accessibilityLabel={`${traitLabel}: ${valueLabel}, ${confidence ? `confidence ${confidence}` : 'set by you'}`}
      onPress={onPress}
    />
  );
}

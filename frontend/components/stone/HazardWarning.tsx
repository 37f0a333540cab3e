import type { CatalogStone, Hazard } from '@lapidex/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { HAZARD_TERMS } from '@/constants/hazardTerms';

/** The hazards that ordinary handling and the home tests do not make dangerous. */
const MINOR_HAZARDS: readonly Hazard[] = ['soluble', 'sharp', 'copper'];

export function hasSeriousHazard(stone: CatalogStone): boolean {
  return stone.hazards.some((hazard) => !MINOR_HAZARDS.includes(hazard));
}

function describeHazards({ name, hazards }: CatalogStone): string {
  return `${name}: ${hazards.map((hazard) => HAZARD_TERMS[hazard].label.toLowerCase()).join(', ')}.`;
}

/** Names each hazardous stone among `stones`, and how to handle it. Renders nothing when all are safe. */
export function HazardWarning({ stones }: { stones: readonly CatalogStone[] }): ReactElement | null {
  const descriptionsByAdvice = new Map<string, string[]>();
  for (const stone of stones.filter(({ hazards }) => hazards.length > 0)) {
    const advice = [...new Set(stone.hazards.map((hazard) => HAZARD_TERMS[hazard].explanation))].join(' ');
    descriptionsByAdvice.set(advice, [...(descriptionsByAdvice.get(advice) ?? []), describeHazards(stone)]);
  }
  if (descriptionsByAdvice.size === 0) return null;

  const paragraphs = [...descriptionsByAdvice].map(
    ([advice, descriptions]) => `${descriptions.join(' ')} ${advice}`,
  );
  const isSerious = stones.some(hasSeriousHazard);
  return (
    <Banner
      icon={TriangleAlert}
      tone={isSerious ? 'danger' : 'accent'}
      title={isSerious ? 'Handle with care' : undefined}
      message={paragraphs.join('\n')}
    />
  );
}

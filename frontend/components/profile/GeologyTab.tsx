import { type CatalogStone, HOME_TESTS, type PremiumSection, PROPERTY_GROUPS } from '@lapidex/domain';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SECTION_TITLES, SOURCE_NAMES } from '@/constants/profileTerms';
import { HardnessCard } from './HardnessCard';
import { HomeTestResults } from './HomeTestResults';
import { IconList } from './IconList';
import { LockedSections } from './LockedSections';
import { LookalikeCard } from './LookalikeCard';
import { ProfileSection } from './ProfileSection';
import { PropertyTiles } from './PropertyTiles';
import { VarietyStrip } from './VarietyStrip';

interface GeologyTabProps {
  stone: CatalogStone;
  lockedSections: readonly PremiumSection[];
}

export function GeologyTab({ stone, lockedSections }: GeologyTabProps): ReactElement {
  const { unrecordedTraits, lookalikes, varieties, localities } = stone;

  function renderUnlessLocked(section: PremiumSection, content: ReactNode): ReactElement | null {
    if (lockedSections.includes(section)) return null;
    return (
      <ProfileSection title={SECTION_TITLES[section]} testID={`section-${section}`}>
        {content}
      </ProfileSection>
    );
  }

  return (
    <View className="gap-3">
      <AppText>{stone.summary}</AppText>
      <View className="gap-2">
        <HardnessCard range={stone} />
        <PropertyTiles stone={stone} properties={['colors', 'formation']} />
      </View>
      <ProfileSection title="How to recognize it">
        <IconList icon={Check} items={stone.recognitionTips} />
      </ProfileSection>
      {renderUnlessLocked(
        'properties',
        <PropertyTiles stone={stone} properties={PROPERTY_GROUPS.properties} />,
      )}
      {unrecordedTraits.length < HOME_TESTS.length &&
        renderUnlessLocked('homeTests', <HomeTestResults stone={stone} />)}
      {lookalikes.length > 0 &&
        renderUnlessLocked(
          'lookalikes',
          lookalikes.map((lookalike) => (
            <LookalikeCard key={lookalike.stoneId} profileStoneId={stone.id} lookalike={lookalike} />
          )),
        )}
      {varieties.length > 0 && renderUnlessLocked('varieties', <VarietyStrip stoneIds={varieties} />)}
      {localities.length > 0 &&
        renderUnlessLocked('localities', <IconList icon={MapPin} items={localities} />)}
      <LockedSections
        title="Read the full profile"
        sections={lockedSections.filter((section) => section !== 'traditions')}
      />
      <AppText variant="caption" tone="secondary" className="mt-3">
        Source: {stone.sources.map((source) => SOURCE_NAMES[source]).join(', ')}.
      </AppText>
    </View>
  );
}

import { MAX_ITEM_PHOTOS } from '@lapidex/domain';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { ItemCover } from '@/components/collection/ItemCover';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import { useApplication } from '@/hooks/useApplication';
import { getPhotoId } from '@/services/collection/localItem';
import { PhotoSourceButton } from './PhotoSourceButton';
import type { DraftPhotos } from './useDraftPhotos';

const THUMBNAIL_CLASS = 'h-[72px] w-[72px] rounded-tile';

interface PhotoStripProps {
  draftPhotos: DraftPhotos;
  onOpenPhoto: (index: number) => void;
}

export function PhotoStrip({ draftPhotos, onOpenPhoto }: PhotoStripProps): ReactElement {
  const { services } = useApplication();
  const { photos, isAdding, isCameraDenied, addFromCamera, addFromLibrary } = draftPhotos;
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between">
        <AppText variant="smallStrong" tone="secondary">
          Photos
        </AppText>
        <AppText variant="small" tone="secondary">
          {photos.length} of {MAX_ITEM_PHOTOS}
        </AppText>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-gutter"
        contentContainerClassName="grow gap-2 px-gutter"
      >
        {photos.length < MAX_ITEM_PHOTOS && (
          <>
            <PhotoSourceButton icon={Camera} label="Camera" disabled={isAdding} onPress={addFromCamera} />
            <PhotoSourceButton icon={Images} label="Library" disabled={isAdding} onPress={addFromLibrary} />
          </>
        )}
        {photos.map((photo, index) => (
          <Pressable
            key={getPhotoId(photo)}
            role="button"
            aria-label={`View photo ${index + 1}`}
            disabled={isAdding}
            onPress={() => onOpenPhoto(index)}
            className="active:opacity-70"
          >
            <ItemCover photo={photo} className={THUMBNAIL_CLASS} />
          </Pressable>
        ))}
        {isAdding && <Skeleton className={THUMBNAIL_CLASS} />}
      </ScrollView>
      {isCameraDenied && (
        <Banner
          icon={CameraOff}
          message="Allow camera access in your phone's settings, or choose a photo from the library."
          action={{ label: 'Open settings', onPress: services.openSystemSettings }}
        />
      )}
    </View>
  );
}

import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { type ImageOrigin, pickImages } from './pick-images';
import { Sheet } from './sheet';
import { MAX_IMAGES_PER_IMPORT } from '../../domain/limits';
import { getString } from '../../i18n/get-string';
import { Banner } from '../../ui/components/banner';
import { Button } from '../../ui/components/button';
import { SwitchRow } from '../../ui/components/switch-row';
import { Text } from '../../ui/components/text';
import { useServices } from '../../ui/state/services-context';
import { useOpenSettingsAction } from '../../ui/state/use-open-settings-action';
import { createPhotoImport, type ScreenProps } from '../routes';

export function CaptureSourceScreen({ navigation }: ScreenProps<'CaptureSource'>): ReactElement {
  const { device } = useServices();
  const [shouldCrop, setShouldCrop] = useState(false);
  const picker = useMutation({
    mutationFn: (origin: ImageOrigin) => pickImages(device.imagePicker, origin, shouldCrop),
    onSuccess: (result) => {
      if (result.status === 'picked') navigation.replace('Processing', createPhotoImport(result.images));
    },
  });
  const settingsAction = useOpenSettingsAction(picker.reset);
  const status = picker.data?.status;

  return (
    <Sheet title={getString('captureSource.title')} onDismiss={() => navigation.goBack()}>
      <Text color="secondaryText" aria-live="polite">
        {status === 'cancelled'
          ? getString('captureSource.cancelled')
          : getString('captureSource.hint', { count: MAX_IMAGES_PER_IMPORT })}
      </Text>
      {picker.isSuccess && (status === 'permission-denied' || status === 'failed') && (
        <Banner
          message={getString(`captureSource.${status}.${picker.variables}`)}
          actions={status === 'permission-denied' ? [settingsAction] : []}
        />
      )}
      <SwitchRow icon="crop" label={getString('captureSource.crop')} value={shouldCrop} onChange={setShouldCrop} />
      <Button
        icon="camera"
        label={getString('captureSource.takePhoto')}
        isDisabled={picker.isPending}
        onPress={() => picker.mutate('camera')}
      />
      <Button
        variant="tonal"
        icon="image-multiple-outline"
        label={getString('captureSource.chooseFromLibrary')}
        isDisabled={picker.isPending}
        onPress={() => picker.mutate('library')}
      />
    </Sheet>
  );
}

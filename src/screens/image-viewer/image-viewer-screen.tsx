import type { ReactElement } from 'react';

import { ZoomableImage } from './zoomable-image';
import { getString } from '../../i18n/get-string';
import { Header } from '../../ui/components/header';
import { QueryFallback } from '../../ui/components/query-fallback';
import { Screen } from '../../ui/components/screen';
import { useScanDetailQuery } from '../../ui/state/queries';
import type { ScreenProps } from '../routes';

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>): ReactElement {
  const detailQuery = useScanDetailQuery(route.params.scanId);
  const scan = detailQuery.data?.scan;
  return (
    <Screen header={<Header title={getString('imageViewer.title')} />}>
      {scan?.imagePath && scan.imageSize ? (
        <ZoomableImage imagePath={scan.imagePath} imageSize={scan.imageSize} />
      ) : (
        <QueryFallback query={detailQuery} />
      )}
    </Screen>
  );
}

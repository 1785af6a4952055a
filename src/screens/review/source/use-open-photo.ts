import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '../../routes';
import { useReview } from '../state/review-context';

/** Returns a function that opens the scan's photo in the zoomable viewer. */
export function useOpenPhoto(): () => void {
  const navigation = useNavigation<ScreenProps<'Review'>['navigation']>();
  const scanId = useReview().scan.id;
  return () => navigation.navigate('ImageViewer', { scanId });
}

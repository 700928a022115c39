import { VITAL_TYPES, type VitalType } from '@glomera/shared';
import { useLocalSearchParams } from 'expo-router';

export function useRoutedVitalType(): VitalType {
  const { type } = useLocalSearchParams();
  return VITAL_TYPES.find((each) => each === type) ?? 'pressure';
}

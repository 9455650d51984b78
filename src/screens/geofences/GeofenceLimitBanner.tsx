import { MAX_GEOFENCES } from '@pipit/domain/limits';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';

export function GeofenceLimitBanner(): ReactNode {
  return (
    <Banner
      icon={CircleAlert}
      tone="info"
      title={`A watch can have ${MAX_GEOFENCES} fences`}
      message="Delete one to add another."
    />
  );
}

import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useSchoolModeStatus } from '../hooks/settings/useSchoolModeStatus';
import { Banner } from './Banner';

interface SchoolModeBannerProps {
  watchId: string;
  message?: string;
}

/** Shown while school mode is active; otherwise renders nothing. */
export function SchoolModeBanner({
  watchId,
  message,
}: SchoolModeBannerProps): ReactNode {
  const status = useSchoolModeStatus(watchId);
  return (
    status !== null && (
      <Banner
        icon={GraduationCap}
        tone="info"
        title={status}
        message={message}
      />
    )
  );
}

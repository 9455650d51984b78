import { SECOND_MS } from '@pipit/domain/limits';
import { useEffect, type ReactElement } from 'react';
import type { PermissionName } from '../../../src/platform/adapters';
import type { Banner, PhoneState } from './phoneState';
import { updatePhoneState, usePhoneState } from './phoneStore';
import { SystemBars } from './SystemBars';

const BANNER_DURATION_MS = 5 * SECOND_MS;
const PROMPT_TITLES: Record<PermissionName, string> = {
  camera: '“Pipit” would like to access the camera',
  microphone: '“Pipit” would like to access the microphone',
  notifications: '“Pipit” would like to send you notifications',
};

function hideBanner(): void {
  updatePhoneState({ banner: null });
}

function NotificationBanner({ banner }: { banner: Banner }): ReactElement {
  useEffect(() => {
    const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  function openBanner(): void {
    hideBanner();
    banner.onOpen?.();
  }

  return (
    <button
      className="notification-banner"
      aria-label={`Notification: ${banner.title}`}
      onClick={openBanner}
    >
      <img src="/logo.svg" alt="" />
      <span>
        <strong>{banner.title}</strong>
        {banner.body}
      </span>
      <small>now</small>
    </button>
  );
}

function PermissionPrompt({
  name,
  onAnswer,
}: NonNullable<PhoneState['permissionPrompt']>): ReactElement {
  return (
    <div className="permission-prompt">
      <div role="alertdialog" aria-label={PROMPT_TITLES[name]}>
        <strong>{PROMPT_TITLES[name]}</strong>
        <button onClick={() => onAnswer('denied')}>Don’t allow</button>
        <button onClick={() => onAnswer('granted')}>Allow</button>
      </div>
    </div>
  );
}

/** Renders the system bars, notification banner and permission prompt above the app. */
export function SystemOverlay(): ReactElement {
  const { banner, permissionPrompt, settings } = usePhoneState();
  return (
    <div className="system-overlay preview-ui">
      {permissionPrompt && <PermissionPrompt {...permissionPrompt} />}
      <SystemBars />
      {banner && settings.showsBanners && (
        <NotificationBanner banner={banner} />
      )}
    </div>
  );
}

import { getButton } from './controls';
import { openApp } from './openApp';

/** Opens the geofence list of the user's first watch. */
export async function openGeofenceList(options: Parameters<typeof openApp>[0]) {
  const page = await openApp(options);
  await getButton(page, /, Battery/)
    .first()
    .click();
  await getButton(page, 'Fences').click();
  return page;
}

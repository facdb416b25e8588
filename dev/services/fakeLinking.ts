import type { Device } from '../../libs/core/services';

export interface FakeLinking extends Pick<Device, 'openSettings' | 'openUrl'> {
  /** The system settings appear as `app-settings:`. */
  openedUrls: string[];
}

export function createFakeLinking(): FakeLinking {
  const openedUrls: string[] = [];

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return { openedUrls, openUrl, openSettings: () => openUrl('app-settings:') };
}

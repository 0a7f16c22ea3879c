type Permission = 'camera' | 'photos';

export interface HandedFile {
  name: string;
  bytes: Uint8Array;
}

const fresh = () => ({
  /** What the user answers when the system asks. */
  allows: { camera: true, photos: true },
  asked: [] as Permission[],
  sensor: 'match' as 'match' | 'cancelled' | 'interrupted' | 'lockedOut',
  prompts: 0,
  /** The code with which iOS's next print dialog ends, if it prints nothing. */
  printFailure: null as 'ERR_PRINT_INCOMPLETE' | 'ERR_PRINTING_JOB_FAILED' | null,
  online: true,
  /** The JPEG that the camera sees. */
  scene: null as { bytes: Uint8Array; width: number; height: number } | null,
  /** Native bitmaps that have not been released. */
  bitmaps: new Set<object>(),
  keychain: new Map<string, string>(),
  ownedProducts: [] as string[],
  hiddenFromSwitcher: false,
  /** What the user chooses in the photo picker. */
  picked: [] as HandedFile[],
  /** What another app has shared to this one. */
  received: [] as HandedFile[],
  shared: [] as HandedFile[],
  printed: [] as HandedFile[],
  photos: [] as HandedFile[],
});

/** The phone behind the native modules. Tests set it and read it. */
export const phone = fresh();

export const resetPhone = () => Object.assign(phone, fresh());

export async function permission(name: Permission) {
  const answer = phone.allows[name] ? 'granted' : 'denied';
  const status = phone.asked.includes(name) ? answer : 'undetermined';
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function askFor(name: Permission) {
  phone.asked.push(name);
  return permission(name);
}

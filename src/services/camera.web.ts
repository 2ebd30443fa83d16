export const isCameraDenied = async (): Promise<boolean> =>
  (await navigator.permissions.query({ name: 'camera' })).state === 'denied';

export const getUniqueId = async () => 'fake-handset';
export const getDeviceName = async () => 'Test phone';
export const isPinOrFingerprintSet = async () => true;

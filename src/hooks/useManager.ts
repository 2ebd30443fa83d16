import { useMe, useRecord } from './useRecords';

/** An assistant's manager. */
export const useManager = () => useRecord('user', useMe().managerId);

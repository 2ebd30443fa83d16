/** Starts a stage of `total` steps, and returns the function to call after each. */
export type Progress = (stage: string, total: number) => () => void;

export const silent: Progress = () => () => {};

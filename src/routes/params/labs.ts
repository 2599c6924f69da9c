export const LABS_ROUTES = {} as const;

export type LabsStackParams = {};

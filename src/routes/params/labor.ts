export const LABOR_ROUTES = {} as const;

export type LaborStackParams = {};

export const PRACTICE_ROUTES = {
  settings: 'Settings',
  practiceSettings: 'PracticeSettings',
  staff: 'Staff',
  devices: 'Devices',
  auditLog: 'AuditLog',
  clientImport: 'ClientImport',
} as const;

export type PracticeStackParams = {
  PracticeSettings: undefined;
  Staff: undefined;
  Devices: undefined;
  AuditLog: undefined;
  ClientImport: undefined;
};

export type PracticeTabParams = { Settings: undefined };

export const PRACTICE_ROUTES = {
  settings: 'Settings',
  practiceSettings: 'PracticeSettings',
  staff: 'Staff',
  devices: 'Devices',
  connections: 'Connections',
  auditLog: 'AuditLog',
  clientImport: 'ClientImport',
} as const;

export type PracticeStackParams = {
  PracticeSettings: undefined;
  Staff: undefined;
  Devices: undefined;
  Connections: undefined;
  AuditLog: undefined;
  ClientImport: undefined;
};

export type PracticeTabParams = { Settings: undefined };

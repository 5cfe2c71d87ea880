export const ROLE_LABELS = {
  sales: 'Salesperson',
  manager: 'Manager',
} as const;

export const ROLES = ['owner', 'editor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

/** `edit` covers the stock; `manage` covers the inventory itself and who may see it. */
export type Permission = 'read' | 'edit' | 'manage';

const GRANTS: Record<Role, readonly Permission[]> = {
  owner: ['read', 'edit', 'manage'],
  editor: ['read', 'edit'],
  viewer: ['read'],
};

export function can(role: Role, permission: Permission): boolean {
  return GRANTS[role].includes(permission);
}

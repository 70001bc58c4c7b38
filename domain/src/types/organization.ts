export const ROLES = ['surveyor', 'broker', 'client', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const SEND_BACK_MODES = ['return', 'reject'] as const;
export type SendBackMode = (typeof SEND_BACK_MODES)[number];

export interface OrganizationFields {
  name: string;
  address: string | null;
  sendBackMode: SendBackMode;
}

export interface Organization extends OrganizationFields {
  id: string;
  createdAt: string;
}

export type MemberStatus = 'invited' | 'active' | 'removed';

export interface MemberFields {
  email: string;
  role: Role;
  /** Null unless `role` is `client`. */
  clientId: string | null;
}

export interface Member extends MemberFields {
  id: string;
  orgId: string;
  /** Null until the invitation is accepted, and after the account is deleted. */
  userId: string | null;
  /** Empty until the invitation is accepted. */
  name: string;
  status: MemberStatus;
  pushToken: string | null;
  emailNotifications: boolean;
}

export interface ClientFields {
  name: string;
}

export interface Client extends ClientFields {
  id: string;
  orgId: string;
}

export interface DisplacementRow {
  draftM: number;
  tonnes: number;
}

export interface DisplacementTable {
  /** At least 2 rows; `draftM` and `tonnes` both rise strictly. */
  rows: DisplacementRow[];
  /** The water density in t/m³ that the table was made for. */
  tableDensity: number;
}

export interface BargeFields {
  name: string;
  length: number;
  breadth: number;
  depth: number;
}

export interface Barge extends BargeFields {
  id: string;
  orgId: string;
  displacementTable: DisplacementTable | null;
}

import type { Role } from '@bargemark/domain';

/** A form without the id of a record creates one. */
export type AdminParamList = {
  Members: undefined;
  MemberForm: { memberId?: string; initialRole?: Role };
  Clients: undefined;
  ClientForm: { clientId?: string };
  Barges: undefined;
  Barge: { bargeId: string };
  BargeForm: { bargeId?: string };
  TableEditor: { bargeId: string };
  TableImport: { bargeId: string };
  Settings: undefined;
};

import type { Member } from '@bargemark/domain';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../core/device/device';
import type { AppServices } from '../services/appServices';
import type { MemberContext, CurrentMembership } from '../services/memberContext';
import type { SyncStatus } from '../services/sync/syncScheduler';

export const AppServicesProvider = createContext<AppServices | null>(null);
export const MemberContextProvider = createContext<MemberContext | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesProvider);
  if (!services) throw new Error('useAppServices requires an AppServicesProvider');
  return services;
}

export function useDevice(): Device {
  return useAppServices().device;
}

export function useMemberContext(): MemberContext {
  const context = useContext(MemberContextProvider);
  if (!context) throw new Error('useMemberContext requires a MemberContextProvider');
  return context;
}

export function useMembership(): CurrentMembership {
  return useStore(useMemberContext().membershipStore);
}

export function useMember(): Member {
  return useMembership().member;
}

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useMemberContext().sync.statusStore, select);
}

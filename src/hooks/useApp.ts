import { useMemo } from 'react';
import { useStore } from 'zustand';

import { conventionsFor, type Conventions } from '@/domain/countries';
import type { Repair, Warranty } from '@/domain/model';
import { countStatuses } from '@/domain/warranty/lists';
import { outlookOn, type Outlook } from '@/domain/warranty/status';
import { useAppParts } from '@/providers/AppProvider';
import type { Services } from '@/services';
import type { Actions } from '@/store/appStore';
import type { AppState } from '@/store/state';

export function useAppState<Selected>(select: (state: AppState) => Selected): Selected {
  return useStore(useAppParts().state, select);
}

export function useActions(): Actions {
  return useAppParts().actions;
}

export function useServices(): Services {
  return useAppParts().services;
}

export function useWarranty(id: string | null | undefined): Warranty | undefined {
  return useAppState((state) => (id ? state.warranties.get(id) : undefined));
}

export function useRepair(id: string | undefined): Repair | undefined {
  return useAppState((state) => (id ? state.repairs.get(id) : undefined));
}

export function useOutlook(): Outlook {
  const today = useAppState((state) => state.today);
  const soonWindowDays = useAppState((state) => state.settings.soonWindowDays);
  return useMemo(() => outlookOn(today, soonWindowDays), [today, soonWindowDays]);
}

export function useConventions(): Conventions {
  const country = useAppState((state) => state.settings.country);
  const locale = useAppState((state) => state.locale);
  return useMemo(() => conventionsFor(country, locale), [country, locale]);
}

export function useExpiringSoonCount(): number {
  const warranties = useAppState((state) => state.warranties);
  const outlook = useOutlook();
  return useMemo(() => countStatuses(warranties, null, outlook).soon, [warranties, outlook]);
}

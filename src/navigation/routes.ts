import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export const SECTIONS = ['Warranties', 'Repairs', 'Alerts', 'Search', 'Settings'] as const;
export type Section = (typeof SECTIONS)[number];

export type Routes = Record<Section, undefined> & {
  WarrantyDetail: { id: string };
  WarrantyForm: { editId?: string; duplicateId?: string };
  RepairDetail: { id: string };
  RepairForm: { editId?: string; warrantyId?: string };
  EarlierJobs: { repairId: string };
  ShopDetails: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}

export function isSection(name: string): name is Section {
  return SECTIONS.some((section) => section === name);
}

/** Closes any open record and goes back to the section if it is in the stack, or else adds it. */
export function showSection(name: Section): (stack: NavigationState) => NavigationAction {
  return (stack) => {
    const sections = stack.routes
      .filter((route) => isSection(route.name))
      .map(({ key, name }) => ({ key, name }));
    const place = sections.findIndex((route) => route.name === name);
    const routes = place >= 0 ? sections.slice(0, place + 1) : [...sections, { name }];
    return CommonActions.reset({ index: routes.length - 1, routes });
  };
}

import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { EarlierJobsScreen } from '@/screens/repairs/EarlierJobsScreen';
import { RepairDetailScreen } from '@/screens/repairs/RepairDetailScreen';
import { RepairFormScreen } from '@/screens/repairs/RepairFormScreen';
import { RepairsScreen } from '@/screens/repairs/RepairsScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShopDetailsScreen } from '@/screens/settings/ShopDetailsScreen';
import { WarrantiesScreen } from '@/screens/warranties/WarrantiesScreen';
import { WarrantyDetailScreen } from '@/screens/warranties/WarrantyDetailScreen';
import { WarrantyFormScreen } from '@/screens/warranties/WarrantyFormScreen';

import { DrawerSide } from './DrawerSide';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

// On a section, a swipe from the edge opens the drawer and does not go back.
const SECTION_OPTIONS: NativeStackNavigationOptions = { animation: 'none', gestureEnabled: false };

/** One stack holds every screen, so the drawer stays beside records and forms on a wide window. */
export function ScreenStack(): ReactNode {
  return (
    <DrawerSide side="screens">
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={SECTION_OPTIONS}>
          <Stack.Screen name="Warranties" component={WarrantiesScreen} />
          <Stack.Screen name="Repairs" component={RepairsScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        <Stack.Screen name="WarrantyDetail" component={WarrantyDetailScreen} />
        <Stack.Screen name="WarrantyForm" component={WarrantyFormScreen} />
        <Stack.Screen name="RepairDetail" component={RepairDetailScreen} />
        <Stack.Screen name="RepairForm" component={RepairFormScreen} />
        <Stack.Screen name="EarlierJobs" component={EarlierJobsScreen} />
        <Stack.Screen name="ShopDetails" component={ShopDetailsScreen} />
      </Stack.Navigator>
    </DrawerSide>
  );
}

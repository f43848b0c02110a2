import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ReauthenticationPrompt } from '@/components/auth/ReauthenticationPrompt';
import { InspectionFlowProvider } from '@/components/inspection/InspectionFlowProvider';
import { LabelPrintProvider } from '@/components/printing/LabelPrintProvider';
import { ScanPromptDialog } from '@/components/scan/ScanPromptDialog';
import { SyncFailureToast } from '@/components/sync/SyncFailureToast';
import { ToastHost } from '@/components/ui';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { TouchGuardProvider, useTouchGuard } from '@/contexts/TouchGuardContext';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useLanguage } from '@/hooks/useLanguage';
import { selectUser } from '@/store/session/sessionSlice';
import { SignInScreen } from '../auth/SignInScreen';
import { REPORT_SCREENS, type ReportParamList } from '../reports/reportScreens';
import { PrinterScreen } from '../settings/PrinterScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SyncStatusScreen } from '../settings/SyncStatusScreen';
import { ModuleScreen } from '../tabs/ModuleScreen';
import { MainScreen } from './MainScreen';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

function StackNavigator(): ReactElement {
  const guardTouches = useTouchGuard();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: guardTouches }}
    >
      <Stack.Screen name="Tabs" component={MainScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Printer" component={PrinterScreen} />
      <Stack.Screen name="Module" component={ModuleScreen} />
      {Object.entries(REPORT_SCREENS).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof ReportParamList}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}

function SignedInNavigator(): ReactElement {
  const { direction } = useLanguage();

  return (
    <NavigationContainer direction={direction} documentTitle={{ enabled: false }}>
      <LabelPrintProvider>
        <InspectionFlowProvider>
          <OverlayProvider>
            <StackNavigator />
            <ScanPromptDialog />
            <ReauthenticationPrompt />
            <SyncFailureToast />
          </OverlayProvider>
        </InspectionFlowProvider>
      </LabelPrintProvider>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const userId = useAppSelector((state) => selectUser(state)?.id);

  return (
    <TouchGuardProvider>
      {userId ? (
        <SignedInNavigator key={userId} />
      ) : (
        <OverlayProvider>
          <SignInScreen />
        </OverlayProvider>
      )}
      <ToastHost />
    </TouchGuardProvider>
  );
}

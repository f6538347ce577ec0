import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';

import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CreditHistoryScreen } from '../screens/credits/CreditHistoryScreen';
import { LeaseFinalisedScreen } from '../screens/credits/LeaseFinalisedScreen';
import { PurchaseScreen } from '../screens/credits/PurchaseScreen';
import { InspectionScreen } from '../screens/inspections/InspectionScreen';
import { PhotoViewerScreen } from '../screens/inspections/PhotoViewerScreen';
import { LeaseDetailScreen } from '../screens/leases/LeaseDetailScreen';
import { LeaseEditorScreen } from '../screens/leases/LeaseEditorScreen';
import { PropertyEditorScreen } from '../screens/properties/PropertyEditorScreen';
import { RejectionsScreen } from '../screens/sync/RejectionsScreen';
import { DefaultTemplateScreen } from '../screens/templates/DefaultTemplateScreen';
import { TemplateEditorScreen } from '../screens/templates/TemplateEditorScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
const MODAL_OPTIONS: StackNavigationOptions = {
  cardStyleInterpolator: CardStyleInterpolators.forVerticalIOS,
  gestureEnabled: false,
};

const Stack = createStackNavigator<StackRoutes>();

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}

export function SignedInStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="LeaseDetail"
        component={LeaseDetailScreen}
        getId={({ params }) => params.leaseId}
      />
      <Stack.Screen name="DefaultTemplate" component={DefaultTemplateScreen} />
      <Stack.Screen name="Inspection" component={InspectionScreen} />
      <Stack.Screen name="ReportPreview" component={InspectionScreen} />
      <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
      <Stack.Screen name="Rejections" component={RejectionsScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="LeaseEditor" component={LeaseEditorScreen} />
        <Stack.Screen name="LeaseFinalised" component={LeaseFinalisedScreen} />
        <Stack.Screen name="PropertyEditor" component={PropertyEditorScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Purchase" component={PurchaseScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

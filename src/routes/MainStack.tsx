import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { AccountScreen } from 'src/components/screens/account/Account';
import { ChangePasswordScreen } from 'src/components/screens/account/ChangePassword';
import { CompanyScreen } from 'src/components/screens/admin/Company';
import { EntriesReviewScreen } from 'src/components/screens/admin/EntriesReview';
import { FeedbackReviewScreen } from 'src/components/screens/admin/FeedbackReview';
import { MemberFormScreen } from 'src/components/screens/admin/MemberForm';
import { ProductFormScreen } from 'src/components/screens/admin/ProductForm';
import { ProductImportScreen } from 'src/components/screens/admin/ProductImport';
import { ProductsScreen } from 'src/components/screens/admin/Products';
import { QuotesReviewScreen } from 'src/components/screens/admin/QuotesReview';
import { StakeholderFormScreen } from 'src/components/screens/admin/StakeholderForm';
import { StakeholdersScreen } from 'src/components/screens/admin/Stakeholders';
import { TeamScreen } from 'src/components/screens/admin/Team';
import { TeamMapScreen } from 'src/components/screens/admin/TeamMap';
import { CustomerScreen } from 'src/components/screens/customers/Customer';
import { EntryDetailScreen } from 'src/components/screens/entries/EntryDetail';
import { EntryFormScreen } from 'src/components/screens/entries/EntryForm';
import { FeedbackScreen } from 'src/components/screens/feedback/Feedback';
import { FeedbackDetailScreen } from 'src/components/screens/feedback/FeedbackDetail';
import { FeedbackFormScreen } from 'src/components/screens/feedback/FeedbackForm';
import { FileViewerScreen } from 'src/components/screens/files/FileViewer';
import { FollowUpsScreen } from 'src/components/screens/followUps/FollowUps';
import { LockerFileDetailScreen } from 'src/components/screens/locker/LockerFileDetail';
import { LockerFileFormScreen } from 'src/components/screens/locker/LockerFileForm';
import { LockerUploadScreen } from 'src/components/screens/locker/LockerUpload';
import { ShareFormScreen } from 'src/components/screens/locker/ShareForm';
import { ShareHistoryScreen } from 'src/components/screens/locker/ShareHistory';
import { QuotationDetailScreen } from 'src/components/screens/quotations/QuotationDetail';
import { QuoteBuilderScreen } from 'src/components/screens/quotations/QuoteBuilder';
import { useCurrentUser } from 'src/hooks/services';

import { MainTabs } from './MainTabs';
import type { MainParamList } from './types';

const Stack = createNativeStackNavigator<MainParamList>();

// Not `presentation: 'modal'`, which on iOS would cover sheets and toasts.
const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};

export function MainStack() {
  const isManager = useCurrentUser().role === 'manager';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
      <Stack.Screen name="Customer" component={CustomerScreen} />
      <Stack.Screen name="FeedbackDetail" component={FeedbackDetailScreen} />
      <Stack.Screen name="ShareHistory" component={ShareHistoryScreen} />
      <Stack.Screen
        name="LockerFileDetail"
        component={LockerFileDetailScreen}
      />
      <Stack.Screen name="FollowUps" component={FollowUpsScreen} />
      <Stack.Screen name="QuotationDetail" component={QuotationDetailScreen} />
      <Stack.Screen name="FileViewer" component={FileViewerScreen} />
      <Stack.Group screenOptions={FORM_OPTIONS}>
        <Stack.Screen name="EntryForm" component={EntryFormScreen} />
        <Stack.Screen name="FeedbackForm" component={FeedbackFormScreen} />
        <Stack.Screen name="ShareForm" component={ShareFormScreen} />
        <Stack.Screen name="LockerFileForm" component={LockerFileFormScreen} />
        <Stack.Screen name="LockerUpload" component={LockerUploadScreen} />
        <Stack.Screen name="QuoteBuilder" component={QuoteBuilderScreen} />
      </Stack.Group>
      {isManager && (
        <>
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="TeamMap" component={TeamMapScreen} />
          <Stack.Screen name="Stakeholders" component={StakeholdersScreen} />
          <Stack.Screen
            name="FeedbackReview"
            component={FeedbackReviewScreen}
          />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="Company" component={CompanyScreen} />
          <Stack.Screen name="Products" component={ProductsScreen} />
          <Stack.Screen name="QuotesReview" component={QuotesReviewScreen} />
          <Stack.Screen name="EntriesReview" component={EntriesReviewScreen} />
          <Stack.Group screenOptions={FORM_OPTIONS}>
            <Stack.Screen name="MemberForm" component={MemberFormScreen} />
            <Stack.Screen
              name="StakeholderForm"
              component={StakeholderFormScreen}
            />
            <Stack.Screen
              name="ProductImport"
              component={ProductImportScreen}
            />
            <Stack.Screen name="ProductForm" component={ProductFormScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
